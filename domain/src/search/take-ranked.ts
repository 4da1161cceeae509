import type { Listing, Searchable } from './ranking'

export interface Match<Entry extends Searchable = Searchable> {
  listing: Listing<Entry>
  score: number
}

/** Ties go by id, so that pages agree whichever server answers. */
function bestFirst(left: Match, right: Match): number {
  return right.score - left.score || (left.listing.entry.id < right.listing.entry.id ? -1 : 1)
}

/** One page of the matches. Bare scores sort far faster, so they find the page's bounds. */
export function takeRanked<Entry extends Searchable>(
  matches: readonly Match<Entry>[],
  offset: number,
  limit: number,
): Entry[] {
  const scores = new Float64Array(matches.length)
  matches.forEach(({ score }, at) => (scores[at] = score))
  scores.sort().reverse()
  const highest = scores[offset]
  if (highest === undefined) return []
  const lowest = scores[offset + limit - 1] ?? -Infinity
  const tiedOnEarlierPages = offset - scores.indexOf(highest)
  return matches
    .filter(({ score }) => score <= highest && score >= lowest)
    .sort(bestFirst)
    .slice(tiedOnEarlierPages, tiedOnEarlierPages + limit)
    .map(({ listing }) => listing.entry)
}
