import { formatCount } from '@set-tracker/domain'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { EmptyState, Text } from '@/components/ui'
import { MinifigRow } from '@/features/minifigs'
import { useMinifigSearch } from '../hooks/useSearch'
import { ResultList } from './ResultList'

export function MinifigResults({ q }: { q: string }): ReactNode {
  return (
    <ResultList
      search={useMinifigSearch(q)}
      keyOf={(minifig) => minifig.figId}
      renderRow={(minifig) => <MinifigRow minifig={minifig} />}
      renderHeader={({ total }) => <Text variant="label">{formatCount(total, 'minifigure')}</Text>}
      renderEmpty={() => (
        <EmptyState
          icon={SearchX}
          title="No minifigures found"
          message="Try the character’s name alone."
        />
      )}
    />
  )
}
