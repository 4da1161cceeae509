import { formatCount, formatDate, type SetDetail, type SetSummary } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { describeSet } from '@/components/sets/SetRow'
import { Column, Picture, Row, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { Rating } from './Rating'

function joinFacts(facts: (string | false)[]): string {
  return facts.filter(Boolean).join(' · ')
}

function describeAvailability({ status, exitDate, inStock }: SetDetail, now: Date): string {
  return joinFacts([
    exitDate !== null &&
      status === 'retiring_soon' &&
      Date.parse(exitDate) > now.getTime() &&
      `Retires ${formatDate(exitDate, now)}`,
    inStock !== null && (inStock ? 'In stock' : 'Out of stock'),
  ])
}

export function SetHeading({ set, detail }: { set: SetSummary; detail?: SetDetail }): ReactNode {
  const { now } = usePricingContext()
  const minifigCount = detail?.minifigCount ?? null
  const contents = joinFacts([
    set.pieces !== null && formatCount(set.pieces, 'piece'),
    minifigCount !== null && formatCount(minifigCount, 'minifigure'),
  ])
  const lines = [describeSet(set), contents, detail && describeAvailability(detail, now)]
  return (
    <Row gap="md">
      <Picture url={set.imageUrl} side={96} />
      <Column grow>
        <Text role="heading" variant="heading">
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
