import { formatMoney, formatSignedMoney, isSamplePrice, priceCaveat } from '@set-tracker/domain'
import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, Picture, Row, Text, Touchable } from '@/components/ui'
import { CONDITION_LABELS, gainColor, GainText, SyncBadge } from '@/features/owned-item'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { space } from '@/theme'
import type { PortfolioItem } from '../list-rows'

interface Props {
  valued: PortfolioItem
  /** A warning on nearly every row warns of nothing, so "stale" then loses its colour. */
  isMostlyStale: boolean
}

export const ItemRow = memo(function ItemRow({ valued, isMostlyStale }: Props): ReactNode {
  const { item, value, gain, unitPrice } = valued
  const isNarrow = useIsNarrow()
  const caveat = priceCaveat(valued)
  const copies = item.quantity > 1 ? `\u00a0×\u00a0${item.quantity}` : ''
  return (
    <Touchable style={styles.row} onPress={() => router.push(`/items/${item.id}`)}>
      <Picture url={item.set.imageUrl} side={isNarrow ? 40 : 48} />
      <Column grow>
        <Row style={styles.upper}>
          <Text variant="name" numberOfLines={2} style={styles.fill}>
            {item.set.name}
          </Text>
          <Text variant="figure" color={value ? 'heading' : 'secondary'}>
            {value ? formatMoney(value) : 'No price'}
          </Text>
        </Row>
        <Row style={styles.lower}>
          <Text variant="detail" style={styles.fill}>
            {`${item.setNumber} · ${CONDITION_LABELS[item.condition]}${copies}`}
            {isSamplePrice(unitPrice) && ' ·\u00a0sample'}
            {caveat && value && (
              <Text
                variant="detail"
                color={caveat === 'stale' && isMostlyStale ? 'secondary' : 'caution'}
              >{` ·\u00a0${caveat}`}</Text>
            )}
          </Text>
          {gain && isNarrow ? (
            <Text variant="figureSmall" color={gainColor(gain)}>
              {formatSignedMoney(gain)}
            </Text>
          ) : (
            <GainText of={valued} variant="figureSmall" />
          )}
        </Row>
        {(item.isWaiting || item.refusal !== null) && (
          <Row>
            <SyncBadge item={item} />
          </Row>
        )}
      </Column>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.snug, paddingVertical: space.sm },
  // The value and the gain stay together when the text beside them wraps.
  upper: { alignItems: 'flex-end' },
  lower: { alignItems: 'flex-start' },
  fill: { flex: 1 },
})
