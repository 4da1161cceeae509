import { formatCount } from '@set-tracker/domain'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { SetRow } from '@/components/sets/SetRow'
import { Button, Column, EmptyState, Row, Text } from '@/components/ui'
import type { SetFilters } from '../hooks/useExploreState'
import { useSetSearch } from '../hooks/useSearch'
import { ResultList } from './ResultList'

function describeHidden(count: number): string {
  return `${formatCount(count, 'match', 'matches')} hidden by filters`
}

interface Props {
  q: string
  filters: SetFilters
  onClearFilters: () => void
}

export function SetResults({ q, filters, onClearFilters }: Props): ReactNode {
  const isFiltered = Object.values(filters).some((value) => value !== undefined)
  return (
    <ResultList
      search={useSetSearch(q, filters)}
      keyOf={(set) => set.setNumber}
      renderRow={(set) => <SetRow set={set} />}
      renderHeader={({ total, hiddenByFilters = 0, isFromDevice }) => (
        <Row spread wrap>
          <Column>
            <Text variant="label">
              {formatCount(total, 'set')}
              {isFromDevice && ' saved on this device'}
            </Text>
            {hiddenByFilters > 0 && <Text variant="detail">{describeHidden(hiddenByFilters)}</Text>}
          </Column>
          {isFiltered && (
            <Button kind="link" compact label="Clear filters" onPress={onClearFilters} />
          )}
        </Row>
      )}
      renderEmpty={({ hiddenByFilters = 0 }) => (
        <EmptyState
          icon={SearchX}
          title="No sets found"
          message={
            hiddenByFilters > 0
              ? describeHidden(hiddenByFilters)
              : 'Try the number on the box, or fewer words.'
          }
        >
          {isFiltered && <Button kind="secondary" label="Clear filters" onPress={onClearFilters} />}
        </EmptyState>
      )}
    />
  )
}
