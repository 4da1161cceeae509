import { formatMoney, type Minifig, SAMPLE_SOURCE, toMoney } from '@set-tracker/domain'
import { router } from 'expo-router'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import type { ReactNode } from 'react'
import { Badge, ListRow, Picture, Text } from '@/components/ui'

export function MinifigRow({
  minifig,
  quantity,
}: {
  minifig: Minifig
  quantity?: number
}): ReactNode {
  const { figId, name, imageUrl, value, currency, source } = minifig
  return (
    <ListRow
      title={name}
      detail={quantity === undefined ? figId : `${figId} · ${quantity} in the set`}
      leading={<Picture url={imageUrl} placeholder={PersonStanding} />}
      badges={source === SAMPLE_SOURCE && <Badge label={SAMPLE_SOURCE} />}
      trailing={
        value === null ? null : (
          <Text variant="figure">{formatMoney(toMoney(value, currency))}</Text>
        )
      }
      onPress={() => router.push(`/minifigs/${encodeURIComponent(figId)}`)}
    />
  )
}
