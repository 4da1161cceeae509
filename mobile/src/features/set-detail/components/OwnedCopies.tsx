import { formatDate, formatMoney, type OwnedItem, toMoney } from '@set-tracker/domain'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Column, Dialog, ListRow } from '@/components/ui'
import { CONDITION_LABELS } from '@/features/owned-item'
import { useOwnedItems } from '@/hooks/useOwnedItems'
import { usePricingContext } from '@/hooks/usePricingContext'
import { space } from '@/theme'

/** "2, paid $150.00 each". The price is left out unless every purchase had the same one. */
function describeCopies(items: readonly OwnedItem[]): string {
  const count = items.reduce((sum, item) => sum + item.quantity, 0)
  const [price, ...otherPrices] = new Set(
    items.map(({ purchasePrice, currency }) =>
      purchasePrice === null ? null : formatMoney(toMoney(purchasePrice, currency)),
    ),
  )
  if (otherPrices.length > 0) return `${count}, from ${items.length} purchases`
  return price ? `${count}, paid ${price}${count > 1 ? ' each' : ''}` : String(count)
}

export function OwnedCopies({ setNumber }: { setNumber: string }): ReactNode {
  const { now } = usePricingContext()
  const items = useOwnedItems().data?.filter((item) => item.setNumber === setNumber) ?? []
  const [isChoosing, setIsChoosing] = useState(false)
  const [first] = items
  if (!first) return null

  function open({ id }: OwnedItem): void {
    setIsChoosing(false)
    router.push(`/items/${id}`)
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={`You own ${describeCopies(items)}`}
        onPress={() => (items.length === 1 ? open(first) : setIsChoosing(true))}
      />
      {isChoosing && (
        <Dialog title="Your copies" onClose={() => setIsChoosing(false)}>
          <Column>
            {items.map((item) => (
              <ListRow
                key={item.id}
                title={`${CONDITION_LABELS[item.condition]} × ${describeCopies([item])}`}
                detail={
                  item.purchaseDate ? `Bought ${formatDate(item.purchaseDate, now)}` : undefined
                }
                onPress={() => open(item)}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } })
