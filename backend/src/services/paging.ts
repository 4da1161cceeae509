const RESULTS_PER_PAGE = 30

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

/** A cursor is the number of results on earlier pages. */
export function takePage<Item>(results: readonly Item[], cursor = '0'): Page<Item> {
  const end = Number(cursor) + RESULTS_PER_PAGE
  return {
    items: results.slice(Number(cursor), end),
    nextCursor: end < results.length ? String(end) : null,
  }
}
