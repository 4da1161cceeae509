import { formatDate, type Review, SAMPLE_SOURCE, type SetDetail } from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Badge, Button, Card, Column, ErrorText, Row, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { space } from '@/theme'
import { useReviews } from '../hooks/useReviews'
import { Rating } from './Rating'

const FOLDED_LENGTH = 240

function fold(text: string): string {
  return `${text
    .slice(0, FOLDED_LENGTH)
    .replace(/\s+\S*$/, '')
    .replace(/\s+/g, ' ')}…`
}

function ReviewCard({ review: { rating, text, source, postedAt } }: { review: Review }): ReactNode {
  const { now } = usePricingContext()
  const [isOpen, setIsOpen] = useState(false)
  const isLong = text.length > FOLDED_LENGTH
  const isSample = source === SAMPLE_SOURCE
  const byline = [!isSample && source, postedAt && formatDate(postedAt, now)].filter(Boolean)
  return (
    <Card>
      <Row wrap>
        {rating !== null && <Rating text={`${rating} of 5`} />}
        <Text variant="detail">{byline.join(' · ')}</Text>
        {isSample && <Badge label={SAMPLE_SOURCE} />}
      </Row>
      {text !== '' && <Text>{isLong && !isOpen ? fold(text) : text}</Text>}
      {isLong && (
        <Button
          kind="link"
          compact
          label={isOpen ? 'Show less' : 'Read more'}
          aria-expanded={isOpen}
          style={styles.toggle}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
    </Card>
  )
}

export function Reviews({ set }: { set: SetDetail }): ReactNode {
  const { reviews, hasMore, isLoading, error, loadMore } = useReviews(set)
  return (
    <Column gap="sm">
      <Text role="heading" aria-level={2} variant="label">
        Reviews
      </Text>
      {reviews.length === 0 && <Text color="secondary">No reviews yet</Text>}
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      <ErrorText>{error?.message}</ErrorText>
      {hasMore && (
        <Button kind="neutral" compact label="More reviews" busy={isLoading} onPress={loadMore} />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -space.sm },
})
