const RESULTS_PER_PAGE = 30

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

/** A cursor is the number of results on earlier pages. */
export function pageAt(cursor = '0'): { offset: number; limit: number } {
  return { offset: Number(cursor), limit: RESULTS_PER_PAGE }
}

export function cursorAfter(cursor: string | undefined, total: number): string | null {
  const { offset, limit } = pageAt(cursor)
  return offset + limit < total ? String(offset + limit) : null
}
