import { formatCount } from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { Button, Chips, Column, Dialog, ErrorText, Field } from '@/components/ui'
import { SetFinder } from '@/features/explore'
import { CONDITION_CHOICES } from '@/features/owned-item'
import { usePricingContext } from '@/hooks/usePricingContext'
import { useSaveTray } from '../hooks/useSaveTray'
import { groupBoxes } from '../tray'
import { changeTray, identifyBox, useTray } from '../tray-store'
import { ReviewLine } from './ReviewLine'

export function TrayReview({ onClose }: { onClose: () => void }): ReactNode {
  const { boxes, condition } = useTray()
  const { currency } = usePricingContext()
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
  const footer = (
    <>
      <ErrorText>{save.error?.message}</ErrorText>
      <Button
        label={`Save ${formatCount(knownCount, 'box', 'boxes')}`}
        busy={save.isPending}
        disabled={knownCount === 0}
        onPress={() => save.mutate(undefined, { onSuccess: onClose })}
      />
    </>
  )
  return (
    <Dialog title="Review and add" footer={footer} onClose={onClose}>
      <Field label="Condition of every box" hint={`Prices are optional, and in ${currency}.`}>
        <Chips
          label="Condition"
          choices={CONDITION_CHOICES}
          value={condition}
          onChange={(chosen) => changeTray(() => ({ condition: chosen }))}
        />
      </Field>
      <Column>
        {groupBoxes(boxes).map((line) => (
          <ReviewLine
            key={line.id}
            line={line}
            isSaving={save.isPending}
            onIdentify={() => setUnknownBoxId(line.id)}
          />
        ))}
      </Column>
    </Dialog>
  )
}
