import { formatCount, type SetSummary } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { describeSet } from '@/components/sets/SetRow'
import { Column, Picture, Row, Text } from '@/components/ui'

export function SetHeading({ set }: { set: SetSummary }): ReactNode {
  return (
    <Row gap="md">
      <Picture url={set.imageUrl} side={72} />
      <Column grow>
        <Text role="heading" aria-level={2} variant="subheading">
          {set.name}
        </Text>
        <Text variant="detail">{describeSet(set)}</Text>
        {set.pieces ? <Text variant="detail">{formatCount(set.pieces, 'piece')}</Text> : null}
      </Column>
    </Row>
  )
}
