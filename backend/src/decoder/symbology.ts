export const SYMBOL_MODULES = 95
export const DIGIT_MODULES = 7

const ODD_PATTERNS =
  '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ')
const RIGHT_PATTERNS = ODD_PATTERNS.map((bits) =>
  bits.replace(/./g, (bit) => (bit === '0' ? '1' : '0')),
)
const EVEN_PATTERNS = RIGHT_PATTERNS.map((bits) => [...bits].reverse().join(''))

/** The first digit has no bars. It is told by which of the next six have even parity. */
export const PARITIES =
  '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(' ')

const LEFT_CHOICES = [...ODD_PATTERNS, ...EVEN_PATTERNS]
const RIGHT_CHOICES = [
  ...RIGHT_PATTERNS,
  ...ODD_PATTERNS.map((bits) => [...bits].reverse().join('')),
]

/** A guard or a digit. In its patterns, 1 is a dark module. */
export interface Field {
  start: number
  modules: number
  /** A digit's pattern is at `digit + 10 * parity`. Reversing a symbol swaps every parity. */
  patterns: string[]
  /** The modules on either side, which are the same in every symbol. */
  before: string
  after: string
}

function digitFields(start: number, patterns: string[], before: string, after: string): Field[] {
  return Array.from({ length: 6 }, (_, index) => ({
    start: start + index * DIGIT_MODULES,
    modules: DIGIT_MODULES,
    patterns,
    before,
    after,
  }))
}

export const FIELDS: Field[] = [
  { start: 0, modules: 3, patterns: ['101'], before: '0000', after: '0' },
  ...digitFields(3, LEFT_CHOICES, '1', '0'),
  { start: 45, modules: 5, patterns: ['01010'], before: '1', after: '1' },
  ...digitFields(50, RIGHT_CHOICES, '0', '1'),
  { start: 92, modules: 3, patterns: ['101'], before: '0', after: '0000' },
]

export const DIGIT_FIELDS = FIELDS.filter(({ modules }) => modules === DIGIT_MODULES)

/** The 95 modules of a symbol, from the index of each digit's pattern. */
export function joinPatterns(choices: number[]): string {
  const bars = DIGIT_FIELDS.map(({ patterns }, index) => patterns[choices[index]!])
  return `101${bars.slice(0, 6).join('')}01010${bars.slice(6).join('')}101`
}

/** The 95 modules of an EAN-13. */
export function modulesOf(ean13: string): string {
  const [first = 0, ...digits] = [...ean13].map(Number)
  return joinPatterns(
    digits.map((digit, index) => digit + 10 * Number(PARITIES[first]![index] ?? 0)),
  )
}
