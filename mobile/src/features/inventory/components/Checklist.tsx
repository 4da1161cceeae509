import { inventoryKey } from '@set-tracker/domain'
import { FlashList } from '@shopify/flash-list'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Chips, Column, EmptyState, screenContent, SearchInput, Text } from '@/components/ui'
import { space } from '@/theme'
import { findParts } from '../find-parts'
import { ChecklistActions, type ChecklistProps } from './ChecklistActions'
import { PartCounter } from './PartCounter'
import { ProgressSummary } from './ProgressSummary'

export function Checklist({ set, check, onCount }: ChecklistProps): ReactNode {
  const [view, setView] = useState<'parts' | 'missing'>('parts')
  const [search, setSearch] = useState('')

  return (
    <>
      <ProgressSummary setName={set.name} check={check} />
      <FlashList
        data={findParts(check[view], search)}
        keyExtractor={inventoryKey}
        keyboardShouldPersistTaps="handled"
        // Following a row as the list is filtered would scroll the search field away.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenContent}
        renderItem={({ item }) => <PartCounter {...item} onCount={onCount} />}
        ListHeaderComponent={
          <Column gap="sm" style={styles.filters}>
            <Chips
              label="Show"
              value={view}
              onChange={setView}
              choices={[
                { value: 'parts', label: 'All parts' },
                {
                  value: 'missing',
                  label: `Missing (${(check.expected - check.found).toLocaleString()})`,
                },
              ]}
            />
            <SearchInput label="Find a part" value={search} onChangeText={setSearch} />
            <Text variant="detail">Tap a number when you have all of that part.</Text>
          </Column>
        }
        ListEmptyComponent={
          check[view].length === 0 ? (
            <EmptyState icon={CircleCheck} title="Nothing is missing" />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No such part"
              message="Try a colour, a name or a part number."
            />
          )
        }
      />
      <ChecklistActions set={set} check={check} onCount={onCount} />
    </>
  )
}

const styles = StyleSheet.create({ filters: { paddingBottom: space.sm } })
