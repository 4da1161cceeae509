import type { SetSearch } from '@set-tracker/domain'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTypedQuery } from './useTypedQuery'

export type SetFilters = Pick<SetSearch, 'theme' | 'year' | 'status'>

interface Choices {
  text: string
  kind: 'sets' | 'minifigs'
  filters: SetFilters
}

interface ExploreState extends Choices {
  /** The text as it stood at the last pause in typing. */
  q: string
  change: (changes: Partial<Choices>) => void
}

/** What the user is searching for. An address with `q` or `from` starts afresh, with no filters. */
export function useExploreState(): ExploreState {
  const params = useLocalSearchParams<{ q?: string; from?: string }>()
  const asked = params.q ?? (params.from === undefined ? null : '')
  const fresh: Choices = { text: asked ?? '', kind: 'sets', filters: {} }
  const [choices, setChoices] = useState(fresh)
  const typedQuery = useTypedQuery(choices.text)
  const [lastAsked, setLastAsked] = useState(asked)

  if (asked !== lastAsked) {
    setLastAsked(asked)
    if (asked !== null) setChoices(fresh)
  }

  function change(changes: Partial<Choices>): void {
    setChoices((current) => ({ ...current, ...changes }))
    // Dropping the address's search lets the same one be asked for again.
    if (asked !== null) router.setParams({ q: undefined, from: undefined })
  }

  return { ...choices, q: asked?.trim() ?? typedQuery, change }
}
