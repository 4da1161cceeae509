import { formatCount, type ImportPreview } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Badge, Card, type ChoiceProps, Chips, Column, Row, Text } from '@/components/ui'
import { CONDITION_CHOICES } from '@/features/owned-item'
import { space } from '@/theme'
import { correctDraft, type Corrections } from '../draft'
import { formatImportDate } from './PastImports'

const DATE_ORDERS = [
  { value: 'day-first', label: 'Day first' },
  { value: 'month-first', label: 'Month first' },
] as const
const DECIMAL_MARKS = [
  { value: '.', label: '1,234.56' },
  { value: ',', label: '1.234,56' },
] as const
const DUPLICATES = [
  { value: 'skip', label: 'Skip them' },
  { value: 'add', label: 'Add them again' },
] as const

function hasDuplicates({ repeatOf, duplicateLines }: ImportPreview): boolean {
  return repeatOf !== null || duplicateLines > 0
}

export function hasOpenQuestion(preview: ImportPreview, corrections: Corrections): boolean {
  return (
    preview.dateOrder?.chosen === null ||
    preview.decimalMark?.chosen === null ||
    (hasDuplicates(preview) && !corrections.duplicates)
  )
}

function describeDuplicates({ repeatOf, duplicateLines }: ImportPreview): string {
  const repeat = repeatOf ? `You imported this file on ${formatImportDate(repeatOf)}. ` : ''
  const lines = formatCount(duplicateLines, 'line matches', 'lines match')
  return `${repeat}${lines} what you already own.`
}

function Question<Value>({
  text,
  ...choice
}: ChoiceProps<Value | undefined> & { text: string }): ReactNode {
  return (
    <Column gap="sm">
      <Row wrap>
        <Text variant="label">{choice.label}</Text>
        {choice.value === undefined && <Badge tone="caution" label="Needs an answer" />}
      </Row>
      <Text>{text}</Text>
      <Chips {...choice} />
    </Column>
  )
}

interface Props {
  preview: ImportPreview
  corrections: Corrections
}

/** What the file leaves open. An answer that its other rows give is shown, and can be changed. */
export function Questions({ preview, corrections }: Props): ReactNode {
  const { dateOrder, decimalMark, linesWithoutCondition } = preview
  if (!hasDuplicates(preview) && !dateOrder && !decimalMark && !linesWithoutCondition) return null
  return (
    <Card style={styles.card}>
      {hasDuplicates(preview) && (
        <Question
          label="Duplicates"
          text={describeDuplicates(preview)}
          choices={DUPLICATES}
          value={corrections.duplicates}
          onChange={(duplicates) => correctDraft({ duplicates })}
        />
      )}
      {dateOrder && (
        <Question
          label="Dates"
          text={`How is ${dateOrder.example} written?`}
          choices={DATE_ORDERS}
          value={corrections.dateOrder ?? dateOrder.chosen ?? undefined}
          onChange={(order) => correctDraft({ dateOrder: order })}
        />
      )}
      {decimalMark && (
        <Question
          label="Amounts"
          text={`Which style is ${decimalMark.example} written in?`}
          choices={DECIMAL_MARKS}
          value={corrections.decimalMark ?? decimalMark.chosen ?? undefined}
          onChange={(mark) => correctDraft({ decimalMark: mark })}
        />
      )}
      {linesWithoutCondition > 0 && (
        <Question
          label="Condition"
          text={`${formatCount(linesWithoutCondition, 'line gives', 'lines give')} no condition. What are those sets?`}
          choices={CONDITION_CHOICES}
          value={corrections.condition}
          onChange={(condition) => correctDraft({ condition })}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: space.md } })
