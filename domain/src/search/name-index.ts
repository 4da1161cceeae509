import {
  isNumbered,
  type Listing,
  prominenceOf,
  scoreByAge,
  scoreByNumber,
  scoreByWords,
  type Searchable,
} from './ranking'
import { type Match, takeRanked } from './take-ranked'
import { FIT, fitOf, Vocabulary } from './vocabulary'
import { runTogether, type Term, termsOf, wordsOf } from './words'

/** A word of the theme counts for a little less than a word of the name. */
const THEME_WEIGHT = 0.95
/** With this many words, one that fits nothing need not spoil the search. */
const FEWEST_TERMS_TO_SPARE_ONE = 3
/** Keepsakes numbered R2D2-1 and the like should not lead a search for "r2d2". */
const LIKE_A_NUMBER = /^\d|\d\d|-\d+$/
const SHORTEST_WORD_TO_UNJOIN = 6
const SHORTEST_UNJOINED_HALF = 3

export interface SearchOptions<Entry> {
  offset: number
  limit: number
  filter?: (entry: Entry) => boolean
}

export interface SearchResults<Entry> {
  /** Best first. */
  entries: Entry[]
  total: number
  hiddenByFilter: number
}

/** Finds sets or minifigures by name, number or theme, on the server and on a device alike. */
export class NameIndex<Entry extends Searchable> {
  /** A removed entry leaves a gap, so that the positions in the vocabularies stay true. */
  private readonly listings: (Listing<Entry> | null)[] = []
  private readonly positions = new Map<string, number>()
  private readonly nameWords = new Vocabulary()
  private readonly themeWords = new Vocabulary()

  /** Adds an entry, or replaces the one with its id. */
  put(entry: Entry): void {
    const position = this.positions.get(entry.id) ?? this.listings.length
    const prominence = prominenceOf(entry)
    const earlier = this.listings[position]
    if (earlier?.entry.name === entry.name && earlier.entry.theme === entry.theme) {
      this.listings[position] = { ...earlier, entry, prominence }
      return
    }
    this.remove(entry.id)
    this.positions.set(entry.id, position)
    const [lowerCaseId, plainName] = [entry.id.toLowerCase(), runTogether(entry.name)]
    this.listings[position] = { entry, lowerCaseId, plainName, prominence }
    this.nameWords.add(wordsOf(entry.name), position)
    this.themeWords.add(wordsOf(entry.theme ?? ''), position)
  }

  remove(id: string): void {
    const position = this.positions.get(id) ?? this.listings.length
    const entry = this.listings[position]?.entry
    if (!entry) return
    this.nameWords.remove(wordsOf(entry.name), position)
    this.themeWords.remove(wordsOf(entry.theme ?? ''), position)
    this.listings[position] = null
  }

  forEach(visit: (entry: Entry) => void): void {
    for (const listing of this.listings) if (listing) visit(listing.entry)
  }

  /** Blank text matches every entry, and then a filter hides nothing that was asked for. */
  search(text: string, { offset, limit, filter }: SearchOptions<Entry>): SearchResults<Entry> {
    const isShown = ({ entry }: Listing<Entry>): boolean => !filter || filter(entry)
    if (text.trim() === '') {
      const all: Match<Entry>[] = []
      for (const listing of this.listings) {
        if (listing && isShown(listing)) all.push({ listing, score: scoreByAge(listing) })
      }
      return { entries: takeRanked(all, offset, limit), total: all.length, hiddenByFilter: 0 }
    }
    const matches = this.matchText(text)
    const shown = matches.filter(({ listing }) => isShown(listing))
    const hiddenByFilter = matches.length - shown.length
    return { entries: takeRanked(shown, offset, limit), total: shown.length, hiddenByFilter }
  }

  private matchText(text: string): Match<Entry>[] {
    const terms = termsOf(text, (word) => this.unjoin(word))
    const required = terms.filter(({ isRequired }) => isRequired)
    if (required.length === 0) return []

    const fitSums = new Float32Array(this.listings.length)
    const termsFound = new Uint8Array(this.listings.length)
    for (const term of terms) {
      const fits = this.fitsOf(term, required.length === 1 && term.isRequired)
      for (let position = 0; position < fits.length; position++) {
        const fit = fits[position] ?? 0
        if (fit === 0) continue
        fitSums[position] = (fitSums[position] ?? 0) + fit
        if (term.isRequired) termsFound[position] = (termsFound[position] ?? 0) + 1
      }
    }

    const phrase = runTogether(text)
    const number = required.length === 1 && required.find(({ typed }) => LIKE_A_NUMBER.test(typed))
    const holding = (termCount: number): Match<Entry>[] => {
      const matches: Match<Entry>[] = []
      for (let position = 0; position < termsFound.length; position++) {
        const listing = termsFound[position] === termCount && this.listings[position]
        if (!listing) continue
        const score =
          number && isNumbered(listing, number.typed)
            ? scoreByNumber(listing)
            : scoreByWords(listing, (fitSums[position] ?? 0) / terms.length, phrase)
        matches.push({ listing, score })
      }
      return matches
    }
    const matches = holding(required.length)
    if (matches.length > 0 || required.length === 1) return matches
    const nearMatches = holding(required.length - 1)
    return required.length >= FEWEST_TERMS_TO_SPARE_ONE
      ? nearMatches
      : nearMatches.filter(({ listing }) =>
          required.some(({ typed }) => isNumbered(listing, typed)),
        )
  }

  /** How well a term fits each entry, by position. */
  private fitsOf({ typed, word }: Term, isAlone: boolean): Float32Array {
    const fits = new Float32Array(this.listings.length)
    const raise = (position: number, fit: number): void => {
      if (fit > (fits[position] ?? 0)) fits[position] = fit
    }
    const inNames = this.nameWords.match(word)
    for (const { fit, holders } of inNames) {
      for (const position of holders) raise(position, fit)
    }
    for (const { fit, holders } of this.themeWords.match(word)) {
      for (const position of holders) raise(position, fit * THEME_WEIGHT)
    }
    // A few set numbers are all letters, and those are typed alone.
    const mayBeNumber = isAlone
      ? LIKE_A_NUMBER.test(typed) || inNames.length === 0
      : LIKE_A_NUMBER.test(typed) && typed.length > 1
    if (!mayBeNumber) return fits

    const year = isAlone ? NaN : Number(typed)
    this.listings.forEach((listing, position) => {
      if (!listing) return
      const fit = fitOf(typed, listing.lowerCaseId)
      if (fit > 0) raise(position, isNumbered(listing, typed) ? FIT.whole : fit)
      if (listing.entry.year === year) raise(position, FIT.whole * THEME_WEIGHT)
    })
    return fits
  }

  /** "starwars" is two known words, and no known word itself. */
  private unjoin(word: string): string[] {
    const isKnown = (each: string): boolean => this.nameWords.has(each) || this.themeWords.has(each)
    if (word.length < SHORTEST_WORD_TO_UNJOIN || /\d/.test(word) || isKnown(word)) return [word]
    for (let at = SHORTEST_UNJOINED_HALF; at <= word.length - SHORTEST_UNJOINED_HALF; at++) {
      const halves = [word.slice(0, at), word.slice(at)]
      if (halves.every(isKnown) && !this.nameWords.hasWordStarting(word)) return halves
    }
    return [word]
  }
}
