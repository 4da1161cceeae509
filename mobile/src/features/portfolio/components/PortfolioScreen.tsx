import { router } from 'expo-router'
import Blocks from 'lucide-react-native/icons/blocks'
import CircleUser from 'lucide-react-native/icons/circle-user'
import Plus from 'lucide-react-native/icons/plus'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { Button, EmptyState, IconButton, Loaded, Screen, ScreenScroll } from '@/components/ui'
import { useOwnedItems } from '@/hooks/useOwnedItems'
import { queryClient } from '@/services/query-client'
import { portfolioHistoryKey } from '@/services/saved-queries'
import { PortfolioList } from './PortfolioList'

export function PortfolioScreen(): ReactNode {
  const collection = useOwnedItems()
  const refresh = (): Promise<unknown> =>
    Promise.all([
      collection.refetch(),
      queryClient.invalidateQueries({ queryKey: portfolioHistoryKey }),
    ])
  const actions = (
    <>
      <IconButton icon={Plus} label="Add a set" onPress={() => router.navigate('/explore')} />
      <IconButton icon={CircleUser} label="Profile" onPress={() => router.push('/profile')} />
    </>
  )
  return (
    <Screen title="Portfolio" actions={actions}>
      <Loaded query={collection} skeleton={[320, 48, 64, 64, 64]}>
        {(items) =>
          items.length === 0 ? <NoSets /> : <PortfolioList collection={items} onRefresh={refresh} />
        }
      </Loaded>
    </Screen>
  )
}

function NoSets(): ReactNode {
  return (
    <ScreenScroll>
      <EmptyState
        icon={Blocks}
        title="No sets yet"
        message="Scan a box or search the catalogue to see what your collection is worth."
      >
        <Button icon={ScanBarcode} label="Scan" onPress={() => router.navigate('/scan')} />
        <Button
          kind="secondary"
          icon={Search}
          label="Search"
          onPress={() => router.navigate('/explore')}
        />
        <Button kind="link" label="Import a spreadsheet" onPress={() => router.push('/import')} />
      </EmptyState>
    </ScreenScroll>
  )
}
