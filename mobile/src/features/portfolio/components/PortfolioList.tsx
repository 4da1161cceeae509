import {
  formatCount,
  groupItems,
  mostlyStaleSince,
  priceCaveat,
  type PriceCaveat,
  valuePortfolio,
} from '@set-tracker/domain'
import { FlashList } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react'
import { Button, Column, EmptyState, Row, screenContent, SearchInput, Text } from '@/components/ui'
import type { CollectionItem } from '@/hooks/useOwnedItems'
import { usePricingContext } from '@/hooks/usePricingContext'
import { usePortfolioChoices } from '../hooks/usePortfolioChoices'
import { filterItems, type PortfolioRow, toRows } from '../list-rows'
import { GroupHeading } from './GroupHeading'
import { Insights } from './Insights'
import { ItemRow } from './ItemRow'
import { ListControls } from './ListControls'
import { TotalsCard } from './TotalsCard'

const DRAW_DISTANCE = 150

interface Props {
  collection: CollectionItem[]
  onRefresh: () => Promise<unknown>
}

const kindOf = (row: PortfolioRow): string => row.kind

export function PortfolioList({ collection, onRefresh }: Props): ReactNode {
  const context = usePricingContext()
  const groupBy = usePortfolioChoices((choices) => choices.groupBy)
  const sortBy = usePortfolioChoices((choices) => choices.sortBy)
  const [search, setSearch] = useState('')
  const [chosenCaveat, setChosenCaveat] = useState<PriceCaveat | null>(null)
  // Only a pull shows the spinner; a refresh in the background must not move the list.
  const pull = useMutation({ mutationFn: onRefresh })

  const { items, totals } = useMemo(
    () => valuePortfolio(collection, context),
    [collection, context],
  )
  // A filter lapses when fresh prices leave nothing for it to show.
  const caveat =
    chosenCaveat && items.some((each) => priceCaveat(each) === chosenCaveat) ? chosenCaveat : null
  const settledSearch = useDeferredValue(search)
  const shown = useMemo(
    () => filterItems(items, settledSearch, caveat),
    [items, settledSearch, caveat],
  )
  const rows = useMemo(
    () => toRows(groupItems(shown, { groupBy, sortBy }, context.currency)),
    [shown, groupBy, sortBy, context.currency],
  )
  const isMostlyStale = useMemo(() => mostlyStaleSince(items) !== null, [items])
  const renderRow = useCallback(
    ({ item: row }: { item: PortfolioRow }) =>
      row.kind === 'group' ? (
        <GroupHeading group={row.group} />
      ) : (
        <ItemRow valued={row.valued} isMostlyStale={isMostlyStale} />
      ),
    [isMostlyStale],
  )
  const isFiltered = shown.length < items.length

  function showAll(): void {
    setSearch('')
    setChosenCaveat(null)
  }

  const header = (
    <Column gap="sm">
      <TotalsCard items={items} totals={totals} caveat={caveat} onCaveatChange={setChosenCaveat} />
      <Insights
        items={items}
        currency={totals.find(({ value }) => value)?.currency ?? context.currency}
      />
      <SearchInput label="Search your sets" value={search} onChangeText={setSearch} />
      <ListControls />
      {isFiltered && (
        <Row spread>
          <Text
            variant="detail"
            aria-live="polite"
          >{`Showing ${shown.length.toLocaleString('en-US')} of ${formatCount(items.length, 'item')}`}</Text>
          <Button compact kind="link" label="Show all" onPress={showAll} />
        </Row>
      )}
    </Column>
  )

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      // Rows have no keys, so regrouping refills them in place instead of moving them.
      getItemType={kindOf}
      // Regrouping redraws every mounted row, so few are kept beyond the screen's edges.
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No matching sets"
          message="Try a name, a set number or a theme."
        />
      }
      contentContainerStyle={screenContent}
      // Sorting moves every row, and following one of them would scroll the controls away.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={pull.isPending}
      onRefresh={() => pull.mutate()}
    />
  )
}
