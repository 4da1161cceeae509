import { formatMoney, type Minifig, toMoney } from '@set-tracker/domain'
import { router } from 'expo-router'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import type { ReactNode } from 'react'
import { ListRow, Picture, Text } from '@/components/ui'

export function MinifigRow({
  minifig,
  quantity,
}: {
  minifig: Minifig
  quantity?: number
}): ReactNode {
  const { figId, name, imageUrl, value, currency } = minifig
  return (
    <ListRow
      title={name}
      detail={quantity === undefined ? figId : `${figId} · ${quantity} in the set`}
      leading={<Picture url={imageUrl} placeholder={PersonStanding} />}
      trailing={
        value === null ? null : (
          <Text variant="figure">{formatMoney(toMoney(value, currency))}</Text>
        )
      }
      onPress={() => router.push(`/minifigs/${encodeURIComponent(figId)}`)}
    />
  )
}
