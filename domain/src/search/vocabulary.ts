import { distance } from 'fastest-levenshtein'

/** How well a typed word fits a known one, from 0 to 1. */
export const FIT = { whole: 1, start: 0.8, typo: 0.6, inside: 0.5 }

/** Fewer letters are inside too many words, or one typo away from too many. */
const SHORTEST_INSIDE = 3
const SHORTEST_WITH_ONE_TYPO = 5
const SHORTEST_WITH_TWO_TYPOS = 8
/** A word that this many names hold is taken to be spelled as meant. */
const COMMON_WORD_HOLDERS = 10

export function fitOf(typed: string, known: string): number {
  const at = known.indexOf(typed)
  if (at === 0) return known.length === typed.length ? FIT.whole : FIT.start
  return at > 0 && typed.length >= SHORTEST_INSIDE ? FIT.inside : 0
}

/** Numbers are never corrected: one digit away is another set. */
function typosAllowedIn(word: string): number {
  if (word.length < SHORTEST_WITH_ONE_TYPO || /\d/.test(word)) return 0
  return word.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2
}

/** Edit distance counts two swapped letters as two typos, and they are the commonest single one. */
function withNeighboursSwapped(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  )
}

export interface WordMatch {
  fit: number
  holders: readonly number[]
}

/** Each known word, with the positions of the entries that hold it. */
export class Vocabulary {
  private readonly holdersByWord = new Map<string, number[]>()
  private joinedWords: string | null = null

  has(word: string): boolean {
    return this.holdersByWord.has(word)
  }

  hasWordStarting(start: string): boolean {
    return this.lines().includes(`\n${start}`)
  }

  add(words: readonly string[], position: number): void {
    this.joinedWords = null
    for (const word of words) {
      const holders = this.holdersByWord.get(word)
      if (holders) holders.push(position)
      else this.holdersByWord.set(word, [position])
    }
  }

  remove(words: readonly string[], position: number): void {
    this.joinedWords = null
    for (const word of words) {
      const holders = this.holdersByWord.get(word) ?? []
      holders.splice(holders.indexOf(position), 1)
      if (holders.length === 0) this.holdersByWord.delete(word)
    }
  }

  /** `typed` is not empty. */
  match(typed: string): WordMatch[] {
    const lines = this.lines()
    const sought = typed.length < SHORTEST_INSIDE ? `\n${typed}` : typed
    const matches: WordMatch[] = []
    for (let at = lines.indexOf(sought); at !== -1;) {
      const end = lines.indexOf('\n', at + 1)
      const known = lines.slice(lines.lastIndexOf('\n', at) + 1, end)
      matches.push({ fit: fitOf(typed, known), holders: this.holdersByWord.get(known) ?? [] })
      at = lines.indexOf(sought, end)
    }
    const holderCount = matches.reduce((sum, { holders }) => sum + holders.length, 0)
    return holderCount < COMMON_WORD_HOLDERS ? [...matches, ...this.nearMisses(typed)] : matches
  }

  /** Every word on a line of its own: one string is searched far faster than many. */
  private lines(): string {
    return (this.joinedWords ??= `\n${[...this.holdersByWord.keys()].join('\n')}\n`)
  }

  private nearMisses(typed: string): WordMatch[] {
    const typos = typosAllowedIn(typed)
    if (typos === 0) return []
    const near = withNeighboursSwapped(typed)
    for (const known of this.holdersByWord.keys()) {
      const isLikeInLength = Math.abs(known.length - typed.length) <= typos
      if (isLikeInLength && distance(typed, known) <= typos) near.push(known)
    }
    return near.map((word) => ({ fit: FIT.typo, holders: this.holdersByWord.get(word) ?? [] }))
  }
}
