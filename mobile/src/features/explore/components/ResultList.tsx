import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { Button, Column, ErrorText, Loaded, screenContent, ScreenScroll } from '@/components/ui'
import type { Results, Search } from '../hooks/useSearch'

interface Props<Item> {
  search: Search<Item>
  keyOf: (item: Item) => string
  renderRow: (item: Item) => ReactElement
  renderHeader: (results: Results<Item>) => ReactElement
  renderEmpty: (results: Results<Item>) => ReactElement
}

export function ResultList<Item>({
  search,
  keyOf,
  renderRow,
  renderHeader,
  renderEmpty,
}: Props<Item>): ReactNode {
  const retry = search.pageError && (
    <Column gap="sm">
      <ErrorText>{search.pageError.message}</ErrorText>
      <Button kind="neutral" compact label="Load more" onPress={search.loadMore} />
    </Column>
  )
  return (
    <Loaded query={search}>
      {(results) => {
        const [first] = results.items
        if (first === undefined) return <ScreenScroll>{renderEmpty(results)}</ScreenScroll>
        return (
          <FlashList
            // Different results start from the top.
            key={`${keyOf(first)} ${results.total}`}
            data={results.items}
            keyExtractor={keyOf}
            renderItem={({ item }) => renderRow(item)}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContent}
            ListHeaderComponent={renderHeader(results)}
            ListFooterComponent={retry}
            onEndReached={search.loadMore}
          />
        )
      }}
    </Loaded>
  )
}
