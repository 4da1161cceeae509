import {
  formatDate,
  formatMoney,
  type ImportedItem,
  type NamedSet,
  type SkippedLine,
  toMoney,
} from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Column, Dialog, ListRow, Row, Text } from '@/components/ui'
import { CONDITION_LABELS } from '@/features/owned-item'
import { space } from '@/theme'

interface RowProps {
  /** Given for a line whose number has several variants. */
  onChooseVariant?: () => void
}

export function ItemRow({ item, onChooseVariant }: RowProps & { item: ImportedItem }): ReactNode {
  const { setNumber, condition, quantity, purchasePrice, currency, purchaseDate } = item
  const facts = [
    setNumber,
    CONDITION_LABELS[condition] + (quantity > 1 ? ` × ${quantity}` : ''),
    purchasePrice !== null &&
      formatMoney(toMoney(purchasePrice, currency)) + (quantity > 1 ? ' each' : ''),
    purchaseDate && formatDate(purchaseDate, new Date()),
  ]
  return (
    <ListRow
      title={item.name}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={
        onChooseVariant && (
          <Button
            compact
            kind="link"
            label="Change"
            aria-label={`Change the set of line ${item.line}`}
            onPress={onChooseVariant}
          />
        )
      }
    />
  )
}

export function ReportRow({
  report,
  onChooseVariant,
}: RowProps & { report: SkippedLine }): ReactNode {
  return (
    <Row style={styles.report}>
      <Column grow>
        <Text variant="name">{`Line ${report.line}`}</Text>
        <Text variant="detail">{report.reason}</Text>
      </Column>
      {onChooseVariant && (
        <Button
          compact
          kind="secondary"
          label="Choose"
          aria-label={`Choose the set of line ${report.line}`}
          onPress={onChooseVariant}
        />
      )}
    </Row>
  )
}

interface DialogProps {
  line: number
  variants: readonly NamedSet[]
  onChoose: (setNumber: string) => void
  onClose: () => void
}

export function VariantDialog({ line, variants, onChoose, onClose }: DialogProps): ReactNode {
  return (
    <Dialog title={`Which set is line ${line}?`} onClose={onClose}>
      <Column>
        {variants.map(({ setNumber, name, year }) => (
          <ListRow
            key={setNumber}
            title={name}
            detail={[setNumber, year].filter(Boolean).join(' · ')}
            onPress={() => onChoose(setNumber)}
          />
        ))}
      </Column>
    </Dialog>
  )
}

const styles = StyleSheet.create({ report: { paddingVertical: space.sm } })
