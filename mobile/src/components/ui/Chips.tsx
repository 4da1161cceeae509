import type { ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { colors, radius, size, space } from '@/theme'
import { Row } from './layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Choice<Value> {
  value: Value
  label: string
}

export interface ChoiceProps<Value> {
  /** Names the choice for screen readers. */
  label: string
  choices: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A browser presses only buttons with the space bar, where people expect it of a radio too. */
function onSpaceKey(press: () => void): object {
  return Platform.select({
    web: { onKeyDown: ({ key }: KeyboardEvent) => key === ' ' && press() },
    default: {},
  })
}

/** A row of chips, one of which is chosen. */
export function Chips<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" wrap style={styles.group}>
      {choices.map((choice) => {
        const isChosen = choice.value === value
        const choose = (): void => onChange(choice.value)
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            onPress={choose}
            {...onSpaceKey(choose)}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <Text variant="control" color={isChosen ? 'onAccent' : 'body'}>
              {choice.label}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  chip: {
    minWidth: size.button,
    alignItems: 'center',
    paddingHorizontal: space.snug,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
})
