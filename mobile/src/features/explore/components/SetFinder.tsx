import type { SetSummary } from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { SetRow } from '@/components/sets/SetRow'
import { Column, Loaded, SearchInput, Text } from '@/components/ui'
import type { SetFilters } from '../hooks/useExploreState'
import { useSetSearch } from '../hooks/useSearch'
import { useTypedQuery } from '../hooks/useTypedQuery'

const MAX_MATCHES = 8
const NO_FILTERS: SetFilters = {}

interface Props {
  initialText?: string
  onChoose: (set: SetSummary) => void
}

function Matches({ q, onChoose }: { q: string } & Pick<Props, 'onChoose'>): ReactNode {
  return (
    <Loaded query={useSetSearch(q, NO_FILTERS)} skeleton={[64]}>
      {({ items }) => (
        <Column>
          {items.length === 0 && <Text>No set matches. Try the number on the box.</Text>}
          {items.slice(0, MAX_MATCHES).map((set) => (
            <SetRow key={set.setNumber} set={set} onPress={() => onChoose(set)} />
          ))}
        </Column>
      )}
    </Loaded>
  )
}

/** A short search for a dialog, which hands back the chosen set. */
export function SetFinder({ initialText = '', onChoose }: Props): ReactNode {
  const [text, setText] = useState(initialText)
  const q = useTypedQuery(text)
  return (
    <>
      <SearchInput autoFocus label="Set name or number" value={text} onChangeText={setText} />
      {q !== '' && <Matches q={q} onChoose={onChoose} />}
    </>
  )
}
