/** A way of writing that a file may leave open: its date order, or its decimal mark. */
export interface Habit<Way> {
  /** A cell that can be read in two ways. */
  example: string
  chosen: Way | null
}

/** A file that shows both ways has none. */
export function soleWay<Way>(shown: readonly (Way | null)[]): Way | null {
  const ways = new Set(shown.filter((way) => way !== null))
  return ways.size === 1 ? ([...ways][0] ?? null) : null
}
