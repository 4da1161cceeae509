import { normaliseSetNumber } from '../set-number'

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g
const NOT_IN_WORDS = /[^\p{L}\p{N}]+/gu
/** "6848-2" and "Ecto-1" mean nothing once they are taken apart. */
const NUMBERED = /.-\d+$/
const MAX_TERMS = 12
/** People type these freely, and names hold them by chance. */
const FILLER = new Set(['lego', 'set', 'the', 'and', 'of', 'minifig', 'minifigure'])

/** One word of a search. */
export interface Term {
  /** As numbers are compared: with its punctuation. */
  typed: string
  /** As names are compared: letters and digits only. */
  word: string
  isRequired: boolean
}

/** Lower case, with no accents or apostrophes. */
export function foldText(text: string): string {
  return text
    .replaceAll('™', '')
    .normalize('NFKD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .toLowerCase()
}

function splitAtPunctuation(chunk: string): string[] {
  return chunk.split(NOT_IN_WORDS).filter((word) => word !== '')
}

/** Letters and digits only, so that "x wing" and "X-wing" are equal. */
export function runTogether(text: string): string {
  return foldText(text).replace(NOT_IN_WORDS, '')
}

/** The words that a name is found by: "X-wing" gives "x", "wing" and "xwing". */
export function wordsOf(name: string): string[] {
  const words = new Set<string>()
  for (const chunk of foldText(name).split(/\s+/)) {
    const parts = splitAtPunctuation(chunk)
    for (const part of parts) words.add(part)
    if (parts.length > 1) words.add(parts.join(''))
  }
  return [...words]
}

/** `unjoin` may take apart a word that was typed with no space in it. */
export function termsOf(text: string, unjoin: (word: string) => string[]): Term[] {
  const words = foldText(text)
    .split(/\s+/)
    .map(normaliseSetNumber)
    .flatMap((chunk) => (NUMBERED.test(chunk) ? chunk : splitAtPunctuation(chunk).flatMap(unjoin)))
  const distinct = [...new Set(words)].slice(0, MAX_TERMS)
  const isAllFiller = distinct.every((word) => FILLER.has(word))
  return distinct.map((typed) => ({
    typed,
    word: runTogether(typed),
    isRequired: isAllFiller || !FILLER.has(typed),
  }))
}
