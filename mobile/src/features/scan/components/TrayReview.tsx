import { formatCount, type ItemCondition } from '@set-tracker/domain'
import Minus from 'lucide-react-native/icons/minus'
import { type ReactNode, useState } from 'react'
import {
  Button,
  Chips,
  type Choice,
  Column,
  Dialog,
  ErrorText,
  Field,
  IconButton,
  TextField,
} from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { readPrice } from '@/services/typed-price'
import { useSaveTray } from '../hooks/useSaveTray'
import { groupBoxes } from '../tray'
import { changeTray, identifyBox, removeBoxes, useTray } from '../tray-store'
import { BoxRow } from './BoxRow'
import { SetFinder } from './SetFinder'

const CONDITIONS: Choice<ItemCondition>[] = [
  { value: 'sealed', label: 'Sealed' },
  { value: 'built', label: 'Built' },
  { value: 'used', label: 'Used' },
]

function PriceField({ lineId, setNumber }: { lineId: string; setNumber: string }): ReactNode {
  const text = useTray().prices[lineId] ?? ''
  const { currency } = usePricingContext()
  const price = readPrice(text, currency)
  return (
    <TextField
      label={`Paid each (${currency})`}
      aria-label={`Paid each for ${setNumber}`}
      placeholder="Optional"
      inputMode="decimal"
      value={text}
      error={'error' in price ? price.error : undefined}
      onChangeText={(typed) =>
        changeTray(({ prices }) => ({ prices: { ...prices, [lineId]: typed } }))
      }
    />
  )
}

export function TrayReview({ onClose }: { onClose: () => void }): ReactNode {
  const { boxes, condition } = useTray()
  const save = useSaveTray()
  const [unknownBoxId, setUnknownBoxId] = useState<string | null>(null)
  const knownCount = boxes.filter((box) => box.set).length

  if (unknownBoxId !== null) {
    return (
      <Dialog title="Which set is it?" onClose={() => setUnknownBoxId(null)}>
        <SetFinder
          onChoose={(set) => {
            identifyBox(unknownBoxId, set)
            setUnknownBoxId(null)
          }}
        />
      </Dialog>
    )
  }
  return (
    <Dialog title="Review and add" onClose={onClose}>
      <Field label="Condition of every box">
        <Chips
          label="Condition"
          choices={CONDITIONS}
          value={condition}
          onChange={(chosen) => changeTray(() => ({ condition: chosen }))}
        />
      </Field>
      {groupBoxes(boxes).map((line) => (
        <Column key={line.id}>
          <BoxRow
            box={line}
            copies={line.boxIds.length}
            trailing={
              <IconButton
                icon={Minus}
                label={`Remove one ${line.set?.name ?? 'unknown box'}`}
                color="secondary"
                disabled={save.isPending}
                onPress={() => removeBoxes(line.boxIds.slice(-1))}
              />
            }
          />
          {line.set ? (
            <PriceField lineId={line.id} setNumber={line.set.setNumber} />
          ) : (
            <Button
              compact
              kind="secondary"
              label="Choose its set"
              onPress={() => setUnknownBoxId(line.id)}
            />
          )}
        </Column>
      ))}
      <ErrorText>{save.error?.message}</ErrorText>
      <Button
        label={`Save ${formatCount(knownCount, 'box', 'boxes')}`}
        busy={save.isPending}
        disabled={knownCount === 0}
        onPress={() => save.mutate(undefined, { onSuccess: onClose })}
      />
    </Dialog>
  )
}
