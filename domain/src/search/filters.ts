import type { SetSearch, SetSummary } from '../api/sets'

type Filtered = 'theme' | 'year' | 'status'

export function passesFilters(
  set: Partial<Pick<SetSummary, Filtered>>,
  { theme, year, status }: Pick<SetSearch, Filtered>,
): boolean {
  return (
    (theme === undefined || set.theme === theme) &&
    (year === undefined || set.year === year) &&
    (status === undefined || set.status === status)
  )
}
