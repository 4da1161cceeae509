import { formatMoney } from '@set-tracker/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, ListRow, Picture, Text } from '@/components/ui'
import { CONDITION_LABELS, GainText, ItemBadges } from '@/features/owned-item'
import type { PortfolioItem } from '../list-rows'

export function ItemRow({ valued }: { valued: PortfolioItem }): ReactNode {
  const { id, set, condition, quantity } = valued.item
  return (
    <ListRow
      title={set.name}
      detail={`${set.setNumber} · ${CONDITION_LABELS[condition]}${quantity > 1 ? ` × ${quantity}` : ''}`}
      badges={<ItemBadges valued={valued} />}
      leading={<Picture url={set.imageUrl} />}
      trailing={
        <Column style={styles.figures}>
          <Text variant="figure" color={valued.value ? 'heading' : 'secondary'}>
            {valued.value ? formatMoney(valued.value) : 'No price'}
          </Text>
          <GainText of={valued} variant="figureSmall" style={styles.gain} />
        </Column>
      }
      onPress={() => router.push(`/items/${id}`)}
    />
  )
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', maxWidth: '42%' },
  gain: { textAlign: 'right' },
})
