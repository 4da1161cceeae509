import { router, useLocalSearchParams } from 'expo-router'
import PackageX from 'lucide-react-native/icons/package-x'
import type { ReactNode } from 'react'
import { Button, EmptyState, Loaded, Screen } from '@/components/ui'
import { type CollectionItem, useOwnedItems } from '@/hooks/useOwnedItems'

interface Props {
  title: string
  /** Shown once the item has left the collection. */
  fallback?: CollectionItem | null
  children: (item: CollectionItem) => ReactNode
}

/** Finds the item that the address names, and shows a screen of its own until there is one. */
export function WithOwnedItem({ title, fallback, children }: Props): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const collection = useOwnedItems()
  const item = collection.data?.find((each) => each.id === id) ?? fallback
  if (item) return children(item)
  return (
    <Screen back title={title}>
      <Loaded query={collection} skeleton={[72, 160, 200]}>
        {() => (
          <EmptyState
            icon={PackageX}
            title="Not in your collection"
            message="This item may have been deleted."
          >
            <Button
              kind="secondary"
              label="Go to Portfolio"
              onPress={() => router.dismissTo('/')}
            />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  )
}
