import type { ItemCondition } from '@set-tracker/domain'
import { plainWords } from './plain-words'

// The first match stands, so "new, opened" is built and "used, built" is used.
const CONDITION_WORDS: [ItemCondition, RegExp][] = [
  ['sealed', /\b(never|not) (been )?opened\b/],
  [
    'used',
    /\b(used\w*|u|second ?hand|2nd hand|pre ?owned|loose|incomplete|like new|gebraucht|occasion|gebruikt|usado|usato)\b/,
  ],
  [
    'built',
    /\b((un|re)?built|build(ing)?|open(ed)?|(un|not )sealed|(dis)?assembled|dismantled|display(ed)?|(auf)?gebaut|geoffnet|monte|ouvert|gebouwd|montado|abierto)\b/,
  ],
  [
    'sealed',
    /\b((new)?sealed|new|n|unopened|b?ni[bp]|b?[mn]isb|mib|neu|versiegelt|neuf|scelle|nieuw|nuevo|sellado|nuovo)\b/,
  ],
  ['built', /\bcompleted?\b/],
]
const NOT_OWNED = /^(sold|want(ed)?|wish ?list|wish|to buy|not owned|returned|given away|traded)\b/
const YES = /^(yes|y|true|x|1|✓|✔️?|✅|ja|oui|s[ií]|wahr|vrai)$/i
const NO = /^(no|n|false|0|nein|nee|non|falsch|faux)$/i

export function readYesOrNo(cell: string): boolean | null {
  return YES.test(cell) ? true : NO.test(cell) ? false : null
}

export function saysNotOwned(cell: string): boolean {
  return NOT_OWNED.test(plainWords(cell).join(' '))
}

function conditionNamedBy(text: string): ItemCondition | null {
  const words = plainWords(text).join(' ')
  return CONDITION_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null
}

/** A column may name the condition ("Sealed?") and hold yes or no. Null for other words. */
export function readCondition(cell: string, columnName: string): ItemCondition | null {
  const answer = readYesOrNo(cell)
  const isQuestion = answer !== null && plainWords(columnName).length === 1
  const asked = isQuestion ? conditionNamedBy(columnName) : null
  if (asked === null) return conditionNamedBy(cell)
  if (answer) return asked
  return asked === 'sealed' ? 'built' : 'sealed'
}
