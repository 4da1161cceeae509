import { bareSetNumber } from '../set-number'

/** A set or a minifigure. */
export interface Searchable {
  id: string
  name: string
  theme?: string | null
  year?: number | null
  pieces?: number | null
  /** Gear and books. */
  isMerchandise?: boolean
}

/** An entry with what ranking needs of it, worked out once. */
export interface Listing<Entry extends Searchable = Searchable> {
  entry: Entry
  lowerCaseId: string
  /** Letters and digits only. */
  plainName: string
  prominence: number
}

/** Points. A match of every word, whole, earns `words`; the rest order matches that are alike. */
const POINTS = {
  number: 10_000,
  merchandise: -1000,
  words: 100,
  phrase: 8,
  wholeName: 10,
  perTenfoldPieces: 6,
  perYear: 0.15,
}
const FIRST_YEAR = 1949
const MORE_THAN_ANY_PIECES = 100_000
const MORE_THAN_ANY_YEAR = 10_000

/** Of sets with like names, people more often mean the large one, and then the recent one. */
export function prominenceOf({ pieces, year, isMerchandise }: Searchable): number {
  return (
    POINTS.perTenfoldPieces * Math.log10(1 + (pieces ?? 0)) +
    POINTS.perYear * ((year ?? FIRST_YEAR) - FIRST_YEAR) +
    (isMerchandise ? POINTS.merchandise : 0)
  )
}

/** Whether the number typed is this one, or the one that it shares with its variants. */
export function isNumbered({ lowerCaseId }: Listing, typed: string): boolean {
  if (!lowerCaseId.startsWith(typed)) return false
  return lowerCaseId === typed || bareSetNumber(lowerCaseId) === typed
}

/** Variants come in their order: 6848-1, 6848-2 and on to 6848-10. */
export function scoreByNumber({ lowerCaseId }: Listing): number {
  return POINTS.number - lowerCaseId.length
}

/** `meanFit` is how well the typed words fit, from 0 to 1, and `phrase` is them run together. */
export function scoreByWords(listing: Listing, meanFit: number, phrase: string): number {
  const { plainName, prominence } = listing
  const shareOfName = Math.min(1, phrase.length / plainName.length)
  const asPhrase = plainName.includes(phrase) ? POINTS.phrase : 0
  return POINTS.words * meanFit + asPhrase + POINTS.wholeName * shareOfName + prominence
}

/** With nothing typed: newest first, largest first within a year, and merchandise last. */
export function scoreByAge({ entry: { year, pieces, isMerchandise } }: Listing): number {
  const rankOfYear = (year ?? 0) - (isMerchandise ? MORE_THAN_ANY_YEAR : 0)
  return rankOfYear * MORE_THAN_ANY_PIECES + (pieces ?? 0)
}
