import Check from 'lucide-react-native/icons/check'
import { createContext, type ReactElement, useContext } from 'react'
import { type CellRendererProps, StyleSheet } from 'react-native'
import { colors, size, space } from '@/theme'
import type { Choice } from './Chips'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Selection {
  value: string
  choose: (value: string) => void
}

export const SelectionContext = createContext<Selection | null>(null)

/** A whole cell of the dropdown's list, since the library's own rows have no role. */
export function SelectOption({ item, onLayout }: CellRendererProps<Choice<string>>): ReactElement {
  const selection = useContext(SelectionContext)
  const isChosen = item.value === selection?.value
  return (
    <Touchable
      role="option"
      aria-selected={isChosen}
      style={[styles.option, isChosen && styles.chosen]}
      onLayout={onLayout}
      onPress={() => selection?.choose(item.value)}
    >
      <Text color={isChosen ? 'accent' : 'body'} style={styles.label}>
        {item.label}
      </Text>
      {isChosen && <Check size={18} color={colors.accent} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.input,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  chosen: { backgroundColor: colors.accentTint },
  label: { flex: 1 },
})
