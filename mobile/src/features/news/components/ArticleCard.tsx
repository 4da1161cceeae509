import { formatDate, type NewsArticle, SAMPLE_SOURCE } from '@set-tracker/domain'
import { openBrowserAsync } from 'expo-web-browser'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { toast } from 'sonner-native'
import { Badge, Card, Row, Text, Touchable } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { colors, space } from '@/theme'
import { TAGS } from '../tags'

function openArticle(url: string): void {
  openBrowserAsync(url, { toolbarColor: colors.card, controlsColor: colors.accent }).catch(() =>
    toast.error('The article could not be opened.'),
  )
}

/** A browser gets a real link, which the keyboard can follow. A phone opens its in-app browser. */
function linkTo(url: string): object {
  return Platform.select({
    web: { href: url, hrefAttrs: { target: '_blank', rel: 'noreferrer' } },
    default: { onPress: () => openArticle(url) },
  })
}

export function ArticleCard({ article }: { article: NewsArticle }): ReactNode {
  const { now } = usePricingContext()
  const { source, title, summary, url, tag, publishedAt } = article
  const isSample = source === SAMPLE_SOURCE
  const date = formatDate(publishedAt, now)

  const card = (
    <Card>
      <Row wrap>
        <Badge {...TAGS[tag]} />
        {isSample && <Badge label={SAMPLE_SOURCE} />}
        <Text variant="detail">{isSample ? date : `${source} · ${date}`}</Text>
      </Row>
      <Text role="heading" aria-level={2} variant="subheading">
        {title}
      </Text>
      {summary !== '' && (
        <Text color="secondary" numberOfLines={3}>
          {summary}
        </Text>
      )}
    </Card>
  )
  // A sample story is made up, so there is no page to open.
  return (
    <View style={styles.spaced}>
      {isSample ? (
        card
      ) : (
        <Touchable role="link" {...linkTo(url)}>
          {card}
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ spaced: { paddingBottom: space.sm } })
