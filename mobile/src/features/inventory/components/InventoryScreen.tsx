import type { OwnedItem } from '@set-tracker/domain'
import { useLocalSearchParams } from 'expo-router'
import Blocks from 'lucide-react-native/icons/blocks'
import type { ReactNode } from 'react'
import { Button, EmptyState, Loaded, Screen } from '@/components/ui'
import { useOwnedItems } from '@/hooks/useOwnedItems'
import { goBack } from '@/services/navigation'
import { useInventoryCheck } from '../hooks/useInventoryCheck'
import { Checklist } from './Checklist'

function NothingToCheck(props: { title: string; message: string }): ReactNode {
  return (
    <EmptyState icon={Blocks} {...props}>
      <Button kind="secondary" label="Go back" onPress={goBack} />
    </EmptyState>
  )
}

function ItemInventory({ item }: { item: OwnedItem }): ReactNode {
  const query = useInventoryCheck(item)
  return (
    <Loaded query={query}>
      {(check) =>
        check.percent === null ? (
          <NothingToCheck
            title="No parts list"
            message="The catalogue has no parts list for this set yet."
          />
        ) : (
          <Checklist set={item.set} check={check} onCount={query.setCounts} />
        )
      }
    </Loaded>
  )
}

export function InventoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const collection = useOwnedItems()
  return (
    <Screen back title="Inventory check">
      <Loaded query={collection}>
        {(items) => {
          const item = items.find((each) => each.id === id)
          return item ? (
            <ItemInventory item={item} />
          ) : (
            <NothingToCheck title="Item not found" message="It is no longer in your collection." />
          )
        }}
      </Loaded>
    </Screen>
  )
}
