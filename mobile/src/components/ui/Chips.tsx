import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, space } from '@/theme'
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

/** A row of chips, one of which is chosen. */
export function Chips<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" wrap style={styles.group}>
      {choices.map((choice) => {
        const isChosen = choice.value === value
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}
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
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
})
