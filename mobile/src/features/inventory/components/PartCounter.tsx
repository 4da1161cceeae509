import type { CheckedPart } from '@set-tracker/domain'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, ListRow, Picture, Row, Text } from '@/components/ui'
import type { SetCounts } from '../hooks/useInventoryCheck'

export const PartCounter = memo(function PartCounter({
  partId,
  color,
  name,
  imageUrl,
  quantity,
  foundQty,
  onCount,
}: CheckedPart & { onCount: SetCounts }): ReactNode {
  const isComplete = foundQty === quantity
  const count = (step: number): void => onCount([{ partId, color, foundQty: foundQty + step }])
  return (
    <ListRow
      title={name}
      detail={`${color} · ${partId}`}
      leading={<Picture url={imageUrl} />}
      trailing={
        <Row style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={`One fewer ${color} ${name}`}
            disabled={foundQty === 0}
            onPress={() => count(-1)}
          />
          <Text
            variant="figure"
            color={isComplete ? 'gain' : 'heading'}
            centered
            style={styles.count}
          >
            {foundQty}/{quantity}
          </Text>
          <IconButton
            icon={Plus}
            label={`One more ${color} ${name}`}
            disabled={isComplete}
            onPress={() => count(1)}
          />
        </Row>
      }
    />
  )
})

const styles = StyleSheet.create({ stepper: { gap: 0 }, count: { minWidth: 48 } })
