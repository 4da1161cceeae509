import { formatCount, formatDate, type SetDetail, type SetSummary } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { describeSet } from '@/components/sets/SetRow'
import { Column, Picture, Row, Text } from '@/components/ui'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { usePricingContext } from '@/hooks/usePricingContext'
import { Rating } from './Rating'

/** A longer name would push the prices down the screen at the full size. */
const LONG_NAME = 40

function describeExit({ status, exitDate }: SetDetail, now: Date): string | null {
  const isAhead = exitDate !== null && Date.parse(exitDate) > now.getTime()
  return isAhead && status === 'retiring_soon' ? `Retires ${formatDate(exitDate, now)}` : null
}

export function SetHeading({ set, detail }: { set: SetSummary; detail?: SetDetail }): ReactNode {
  const { now } = usePricingContext()
  const isNarrow = useIsNarrow()
  const minifigCount = detail?.minifigCount ?? null
  const contents = [
    set.pieces !== null && formatCount(set.pieces, 'piece'),
    minifigCount !== null && formatCount(minifigCount, 'minifigure'),
  ]
    .filter(Boolean)
    .join(' · ')
  const lines = [describeSet(set), contents, detail && describeExit(detail, now)]
  return (
    <Row gap="snug" style={styles.heading}>
      <Picture url={set.imageUrl} side={isNarrow ? 72 : 104} />
      <Column grow>
        <Text
          role="heading"
          variant={isNarrow || set.name.length > LONG_NAME ? 'subheading' : 'heading'}
        >
          {set.name}
        </Text>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        ))}
        {detail && detail.reviewAverage !== null && (
          <Rating
            text={`${detail.reviewAverage.toFixed(1)} (${formatCount(detail.reviewCount, 'review')})`}
          />
        )}
      </Column>
    </Row>
  )
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start' } })
