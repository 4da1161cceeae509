import type { GroupBy, SortBy } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { type Choice, Chips, Row, Select } from '@/components/ui'
import { usePortfolioChoices } from '../hooks/usePortfolioChoices'

const GROUPINGS: Choice<GroupBy>[] = [
  { value: 'theme', label: 'Theme' },
  { value: 'year', label: 'Year' },
]

const SORTS: Choice<SortBy>[] = [
  { value: 'value', label: 'Value' },
  { value: 'gain', label: 'Gain' },
  { value: 'name', label: 'Name' },
]

export function ListControls(): ReactNode {
  const { groupBy, sortBy } = usePortfolioChoices()
  return (
    <Row spread wrap>
      <Chips
        label="Group by"
        choices={GROUPINGS}
        value={groupBy}
        onChange={(chosen) => usePortfolioChoices.setState({ groupBy: chosen })}
      />
      <Select
        compact
        label="Sort by"
        prefix="Sort:"
        choices={SORTS}
        value={sortBy}
        onChange={(chosen) => usePortfolioChoices.setState({ sortBy: chosen as SortBy })}
      />
    </Row>
  )
}
