import {
  type ColumnNumbers,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
  type ImportPreview,
} from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { CURRENCY_CHOICES } from '@/components/currency-choices'
import { Button, Card, Column, Field, Row, Select, Text } from '@/components/ui'
import { space } from '@/theme'
import { correctDraft, type Corrections } from '../draft'

/** Shown even where the file lacks them, since people look for them. */
const MAIN_FIELDS: ImportField[] = ['setNumber', 'quantity', 'condition', 'price', 'date']
const NO_COLUMN = { value: '0', label: 'Not read' }

interface Props {
  preview: ImportPreview
  corrections: Corrections
}

function describeColumns({ columns }: ImportPreview): string[] {
  return columns.map(({ name, example }, index) =>
    [name || `Column ${index + 1}`, example].filter(Boolean).join(' · '),
  )
}

/** A column holds one thing, so the field that had it gives it up. */
function assign(fields: ColumnNumbers, field: ImportField, column: number): ColumnNumbers {
  const holder = IMPORT_FIELDS.find((each) => fields[each] === column)
  return { ...fields, ...(holder && { [holder]: 0 }), [field]: column }
}

function ColumnChoices({ preview, corrections }: Props): ReactNode {
  const fields = { ...preview.fields, ...corrections.columns }
  const columns = describeColumns(preview).map((label, at) => ({ value: String(at + 1), label }))
  // Nothing can be read without set numbers, so their column is moved and never dropped.
  const others = [NO_COLUMN, ...columns.filter(({ value }) => Number(value) !== fields.setNumber)]
  return (
    <Column gap="md">
      {IMPORT_FIELDS.map((field) => (
        <Field key={field} label={IMPORT_FIELD_LABELS[field]}>
          <Select
            label={`Column for ${IMPORT_FIELD_LABELS[field]}`}
            choices={field === 'setNumber' ? columns : others}
            value={String(fields[field] ?? 0)}
            onChange={(column) => correctDraft({ columns: assign(fields, field, Number(column)) })}
          />
        </Field>
      ))}
    </Column>
  )
}

function ColumnsRead({ preview }: Pick<Props, 'preview'>): ReactNode {
  const { fields } = preview
  const columns = describeColumns(preview)
  const shown = IMPORT_FIELDS.filter((field) => fields[field] || MAIN_FIELDS.includes(field))
  return shown.map((field) => (
    <Row key={field}>
      <Text variant="detail" style={styles.field}>
        {IMPORT_FIELD_LABELS[field]}
      </Text>
      <Text
        variant={fields[field] ? 'control' : 'detail'}
        color={fields[field] ? 'heading' : 'label'}
        numberOfLines={1}
        style={styles.column}
      >
        {columns[(fields[field] ?? 0) - 1] ?? NO_COLUMN.label}
      </Text>
    </Row>
  ))
}

export function ColumnsCard({ preview, corrections }: Props): ReactNode {
  const [isEditing, setIsEditing] = useState(false)
  const hasPrices = Boolean(preview.fields.price || preview.fields.totalPrice)
  return (
    <Card style={styles.card}>
      <Row spread>
        <Text variant="label">Columns</Text>
        <Button
          compact
          kind="link"
          label={isEditing ? 'Done' : 'Change'}
          aria-label={isEditing ? 'Done with columns' : 'Change columns'}
          style={styles.change}
          onPress={() => setIsEditing(!isEditing)}
        />
      </Row>
      {isEditing ? (
        <ColumnChoices preview={preview} corrections={corrections} />
      ) : (
        <ColumnsRead preview={preview} />
      )}
      {hasPrices && (
        <Column style={styles.currency}>
          <Field label="Prices with no currency are in">
            <Select
              label="Currency of prices"
              choices={CURRENCY_CHOICES}
              value={corrections.currency ?? preview.currency}
              onChange={(currency) => correctDraft({ currency })}
            />
          </Field>
        </Column>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  change: { paddingHorizontal: 0 },
  field: { flex: 2 },
  column: { flex: 3 },
  currency: { marginTop: space.sm },
})
