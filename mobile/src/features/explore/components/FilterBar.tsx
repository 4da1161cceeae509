import { setStatusSchema } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { STATUS_LABELS } from '@/components/sets/StatusBadge'
import { Row, Select } from '@/components/ui'
import type { SetFilters } from '../hooks/useExploreState'
import { useFilterChoices } from '../hooks/useSearch'

const ANY = ''
const STATUS_CHOICES = [
  { value: ANY, label: 'Any status' },
  ...setStatusSchema.options.map((value) => ({ value, label: STATUS_LABELS[value] })),
]

function choicesOf(anyLabel: string, values: readonly (string | number)[]) {
  return [
    { value: ANY, label: anyLabel },
    ...values.map(String).map((value) => ({ value, label: value })),
  ]
}

interface Props {
  filters: SetFilters
  onChange: (filters: SetFilters) => void
}

export function FilterBar({ filters, onChange }: Props): ReactNode {
  const { themes, years } = useFilterChoices()
  return (
    <Row gap="xs" wrap>
      <Select
        compact
        label="Theme"
        placeholder="Theme"
        choices={choicesOf('Any theme', themes)}
        value={filters.theme ?? ANY}
        onChange={(theme) => onChange({ ...filters, theme: theme === ANY ? undefined : theme })}
      />
      <Select
        compact
        label="Year"
        placeholder="Year"
        choices={choicesOf('Any year', years)}
        value={String(filters.year ?? ANY)}
        onChange={(year) => onChange({ ...filters, year: year === ANY ? undefined : Number(year) })}
      />
      <Select
        compact
        label="Status"
        placeholder="Status"
        choices={STATUS_CHOICES}
        value={filters.status ?? ANY}
        onChange={(status) =>
          onChange({ ...filters, status: setStatusSchema.safeParse(status).data })
        }
      />
    </Row>
  )
}
