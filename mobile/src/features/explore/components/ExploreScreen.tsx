import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Chips, Column, Screen, SearchInput } from '@/components/ui'
import { space } from '@/theme'
import { useExploreState } from '../hooks/useExploreState'
import { FilterBar } from './FilterBar'
import { MinifigResults } from './MinifigResults'
import { SetResults } from './SetResults'

const KINDS = [
  { value: 'sets', label: 'Sets' },
  { value: 'minifigs', label: 'Minifigures' },
] as const

export function ExploreScreen(): ReactNode {
  const { text, q, kind, filters, change } = useExploreState()
  return (
    <Screen title="Explore">
      <Column gap="sm" style={styles.controls}>
        <SearchInput
          label={kind === 'sets' ? 'Search by name or number' : 'Search by name'}
          value={text}
          onChangeText={(typed) => change({ text: typed })}
        />
        <Chips
          label="Look for"
          choices={KINDS}
          value={kind}
          onChange={(chosen) => change({ kind: chosen })}
        />
        {kind === 'sets' && (
          <FilterBar filters={filters} onChange={(chosen) => change({ filters: chosen })} />
        )}
      </Column>
      {kind === 'sets' ? (
        <SetResults q={q} filters={filters} onClearFilters={() => change({ filters: {} })} />
      ) : (
        <MinifigResults q={q} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingVertical: space.sm },
})
