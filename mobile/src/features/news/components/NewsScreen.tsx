import { type NewsTag, newsTagSchema } from '@set-tracker/domain'
import { FlashList } from '@shopify/flash-list'
import Newspaper from 'lucide-react-native/icons/newspaper'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { type ReactNode, useState } from 'react'
import { Platform, RefreshControl, StyleSheet, View } from 'react-native'
import {
  Button,
  Chips,
  EmptyState,
  IconButton,
  Loaded,
  Screen,
  screenContent,
} from '@/components/ui'
import { colors, space } from '@/theme'
import { useNews } from '../hooks/useNews'
import { TAGS } from '../tags'
import { ArticleCard } from './ArticleCard'

const FILTERS = [
  { value: undefined, label: 'All' },
  ...newsTagSchema.options.map((value) => ({ value, label: TAGS[value].label })),
]

export function NewsScreen(): ReactNode {
  const [tag, setTag] = useState<NewsTag>()
  const [isRefreshing, setRefreshing] = useState(false)
  const news = useNews(tag)

  function refresh(): void {
    setRefreshing(true)
    void news.refetch().finally(() => setRefreshing(false))
  }

  const empty = tag ? (
    <EmptyState
      icon={Newspaper}
      title="Nothing with this tag"
      message="No article of the last 90 days has it."
    >
      <Button kind="secondary" label="Show all news" onPress={() => setTag(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Newspaper}
      title="No news yet"
      message="Articles arrive daily from the feeds that are set up on your server."
    >
      <Button kind="secondary" label="Check again" busy={isRefreshing} onPress={refresh} />
    </EmptyState>
  )
  // A browser has no pull to refresh.
  const refreshButton = Platform.OS === 'web' && (
    <IconButton icon={RefreshCw} label="Refresh" disabled={isRefreshing} onPress={refresh} />
  )

  return (
    <Screen title="News" actions={refreshButton}>
      <View style={styles.filters}>
        <Chips label="Tag" choices={FILTERS} value={tag} onChange={setTag} />
      </View>
      <Loaded query={news} skeleton={[128, 128, 128, 128]}>
        {(articles) => (
          <FlashList
            key={tag ?? 'all'}
            // Sample articles open nothing, so the list itself must take the keyboard's focus.
            tabIndex={0}
            data={articles}
            keyExtractor={(article) => article.id}
            renderItem={({ item }) => <ArticleCard article={item} />}
            contentContainerStyle={styles.list}
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={empty}
            refreshControl={
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refresh}
                tintColor={colors.accent}
              />
            }
            onEndReached={() => {
              if (news.hasNextPage && !news.isFetching) void news.fetchNextPage()
            }}
          />
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { ...screenContent, flexGrow: 1 },
  filters: { paddingHorizontal: space.md, paddingVertical: space.sm },
})
