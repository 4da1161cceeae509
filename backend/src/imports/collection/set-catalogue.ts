import { bareSetNumber, groupBy, type NamedSet, normaliseSetNumber } from '@set-tracker/domain'
import { plainWords } from './plain-words'
import { unguardSetNumber } from './text-cells'

// "LEGO 10300", "10300 - Time Machine" and "Time Machine (10300)"
const NUMBER_THEN_NAME = /^(?:lego|set|[#\s])*(\d{3,7}(?:-\d+)?)(?:[\s:–-]+(\p{L}{2}.*))?$/iu
const NAME_THEN_NUMBER = /^([^(]+)\(#?(\d{3,7}(?:-\d+)?)\)$/
const LONGEST_CELL = 200
/** The share of words that two names must have in common to be taken for one set's. */
const LEAST_LIKENESS = 0.5

export interface SetCell {
  number: string
  name?: string
}

/** Undoes what spreadsheets do to numbers (10300.0, 10,300), and parts a number from a name. */
export function readSetCell(cell: string): SetCell {
  const text = normaliseSetNumber(unguardSetNumber(cell.trim().slice(0, LONGEST_CELL)))
    .replace(/(?<=\d)\s*[-‐‑–−]\s*(?=\d+$)/, '-')
    .replace(/^(\d{3,})[.,]00?$/, '$1')
    .replace(/^(\d{1,2})[,.'’\s](\d{3})$/, '$1$2')
  const [, leading, nameAfter] = NUMBER_THEN_NAME.exec(text) ?? []
  const [, nameBefore, trailing] = NAME_THEN_NUMBER.exec(text) ?? []
  return { number: leading ?? trailing ?? text, name: nameAfter ?? nameBefore }
}

export function looksLikeSetNumber(cell: string): boolean {
  return /^(\d{3,7}|[a-z]*\d+[a-z]*-\d\d?)$/.test(readSetCell(cell).number)
}

function likeness(left: ReadonlySet<string>, name: string): number {
  const right = new Set(plainWords(name))
  const shared = [...right].filter((word) => left.has(word)).length
  return (2 * shared) / (left.size + right.size)
}

/** The one variant that a row's name and year point to. */
export function settleVariant(
  variants: readonly NamedSet[],
  name: string | null,
  year: number | null,
): NamedSet | undefined {
  const words = new Set(plainWords(name?.slice(0, LONGEST_CELL) ?? ''))
  const scores = variants.map((set) => (words.size > 0 ? likeness(words, set.name) : 0))
  const best = Math.max(...scores)
  const named = best < LEAST_LIKENESS ? variants : variants.filter((_, at) => scores[at] === best)
  const settled = named.length === 1 ? named : named.filter((set) => year && set.year === year)
  return settled.length === 1 ? settled[0] : undefined
}

const byNumber = new Intl.Collator('en', { numeric: true }).compare

/** The catalogue's sets, found by their numbers as people write them. */
export class SetCatalogue {
  private readonly families: Map<string, NamedSet[]>

  constructor(sets: readonly NamedSet[]) {
    this.families = groupBy(sets, (set) => bareSetNumber(set.setNumber.toLowerCase()))
  }

  /** The set with exactly this number, else every variant of it, in order. */
  find(text: string): NamedSet[] {
    const number = normaliseSetNumber(text)
    const family = this.families.get(bareSetNumber(number)) ?? []
    const exact = family.find((set) => set.setNumber.toLowerCase() === number)
    if (exact) return [exact]
    const variants = this.families.get(number) ?? []
    return variants.sort((left, right) => byNumber(left.setNumber, right.setNumber))
  }

  /** An odd number such as "10.500-1" is tried as it stands before it is tidied. */
  findCell(cell: string): NamedSet[] {
    const asWritten = this.find(unguardSetNumber(cell.trim()))
    return asWritten.length > 0 ? asWritten : this.find(readSetCell(cell).number)
  }
}
