import { setsApi, type SetSummary } from '@set-tracker/domain'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { SetRow } from '@/components/sets/SetRow'
import { Column, Loaded, SearchInput, Text } from '@/components/ui'
import { callApi } from '@/services/api'
import { isUnreachable } from '@/services/api-error'
import { searchCachedSets } from '@/services/offline-catalogue'

const MAX_MATCHES = 8

async function findSets(q: string): Promise<SetSummary[]> {
  try {
    return (await callApi(setsApi.searchSets, { query: { q } })).items
  } catch (error) {
    const cached = isUnreachable(error) ? searchCachedSets(q) : []
    if (cached.length === 0) throw error
    return cached
  }
}

/** A short search that names an unknown box without leaving the tray. */
export function SetFinder({ onChoose }: { onChoose: (set: SetSummary) => void }): ReactNode {
  const [text, setText] = useState('')
  const q = text.trim()
  const matches = useQuery({
    queryKey: ['set-finder', q],
    queryFn: () => findSets(q),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  return (
    <>
      <SearchInput autoFocus label="Set name or number" value={text} onChangeText={setText} />
      {q !== '' && (
        <Loaded query={matches} skeleton={[64]}>
          {(sets) => (
            <Column>
              {sets.length === 0 && <Text>No set matches. Try the number on the box.</Text>}
              {sets.slice(0, MAX_MATCHES).map((set) => (
                <SetRow key={set.setNumber} set={set} onPress={() => onChoose(set)} />
              ))}
            </Column>
          )}
        </Loaded>
      )}
    </>
  )
}
