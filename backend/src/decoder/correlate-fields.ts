import { barPainter } from './blurred-bars'
import { combine, dot } from './least-squares'
import { PADDING, Row, ROW_LENGTH, STEPS_AT_WIDTH, STEPS_PER_MODULE, WIDTHS } from './scanline-row'
import { type Field, FIELDS } from './symbology'

const paint = barPainter({ blur: 0.6, spread: 0 }, STEPS_PER_MODULE)

/** How a field looks with these modules, as brightness around a mean of 0. */
function templateOf({ before, after }: Field, pattern: string): Float64Array {
  // The neighbouring modules are known, but not what lies beyond, so only their near half counts.
  const trimmed = 2.5 * STEPS_PER_MODULE
  const modules = before[0]!.repeat(2) + before + pattern + after + after[0]!.repeat(2)
  const darkness = paint(modules).slice(trimmed, -trimmed)
  const mean = darkness.reduce((sum, value) => sum + value) / darkness.length
  return darkness.map((value) => mean - value)
}

const normOf = (template: Float64Array): number => Math.sqrt(dot(template, template))

// Blur is linear, so a left digit is an empty field plus three edges: dark, light and dark again.
// Seven products with the scanline therefore give those of all 20 patterns.
const DIGIT = FIELDS[1]!
const EMPTY_DIGIT = templateOf(DIGIT, '0'.repeat(DIGIT.modules))
const DIGIT_PARTS = Array.from({ length: DIGIT.modules }, (_, edge) => {
  if (edge === 0) return EMPTY_DIGIT
  const darkFromEdge = templateOf(DIGIT, '0'.repeat(edge).padEnd(DIGIT.modules, '1'))
  return combine([darkFromEdge, EMPTY_DIGIT], [1, -1])
})

interface DigitPattern {
  edges: number[]
  /** Brings the pattern's template to length 1. */
  scale: number
}

const DIGIT_PATTERNS = DIGIT.patterns.map((pattern): DigitPattern => ({
  edges: [...pattern.matchAll(/(?=01|10)/g)].map(({ index }) => index + 1),
  scale: 1 / normOf(templateOf(DIGIT, pattern)),
}))

interface Guard {
  field: Field
  template: Float64Array
}

const GUARDS = FIELDS.filter(({ patterns }) => patterns.length === 1).map((field): Guard => {
  const template = templateOf(field, field.patterns[0]!)
  return { field, template: combine([template], [1 / normOf(template)]) }
})

/** Where a field's template begins in a row, when the field itself begins at step 0. */
const leadOf = ({ before }: Field): number => PADDING - (before.length - 0.5) * STEPS_PER_MODULE

// Scratch space for one row at a time.
const scratch = (): Float64Array => new Float64Array(ROW_LENGTH + PADDING)
const PRODUCTS = DIGIT_PARTS.map(scratch)
const [HIGHEST, LOWEST] = [scratch(), scratch()]

/** Raises each step's highest product and lowers its lowest, where this pattern goes beyond them. */
function tryPattern({ edges, scale }: DigitPattern, steps: number): void {
  const empty = PRODUCTS[0]!
  const toDark = PRODUCTS[edges[0]!]!
  const toLight = PRODUCTS[edges[1]!]!
  const toDarkAgain = PRODUCTS[edges[2]!]!
  const highest = HIGHEST
  const lowest = LOWEST
  for (let step = 0; step < steps; step++) {
    const product = (empty[step]! + toDark[step]! - toLight[step]! + toDarkAgain[step]!) * scale
    // The larger and the smaller of two numbers, without a branch for the processor to mispredict.
    const high = highest[step]!
    const low = lowest[step]!
    highest[step] = (high + product + Math.abs(high - product)) * 0.5
    lowest[step] = (low + product - Math.abs(low - product)) * 0.5
  }
}

/** The right half's patterns are the left half's with dark and light swapped. */
function correlateDigits(row: Row, left: Float32Array, right: Float32Array): void {
  const lead = leadOf(DIGIT) | 0
  DIGIT_PARTS.forEach((part, index) => row.slide(part, lead, left.length, PRODUCTS[index]!))
  HIGHEST.fill(0)
  LOWEST.fill(0)
  for (const pattern of DIGIT_PATTERNS) tryPattern(pattern, left.length)
  for (let step = 0; step < left.length; step++) {
    const contrast = row.contrast(lead + step, EMPTY_DIGIT.length)
    left[step] = HIGHEST[step]! / contrast
    right[step] = -LOWEST[step]! / contrast
  }
}

function correlateGuard(row: Row, { field, template }: Guard, scores: Float32Array): void {
  const lead = leadOf(field) | 0
  const products = PRODUCTS[0]!
  row.slide(template, lead, scores.length, products)
  for (let step = 0; step < scores.length; step++)
    scores[step] = products[step]! / row.contrast(lead + step, template.length)
}

/** For each of the 15 fields, the normalised correlation of its best pattern with the scanline. */
export function correlateFields(line: Float64Array): Float32Array[] {
  const table = (): Float32Array => new Float32Array(WIDTHS.length * ROW_LENGTH)
  const [left, right] = [table(), table()]
  const guards = GUARDS.map(table)
  const row = new Row()
  STEPS_AT_WIDTH.forEach((steps, widthIndex) => {
    const rowOf = (scores: Float32Array): Float32Array =>
      scores.subarray(widthIndex * ROW_LENGTH, widthIndex * ROW_LENGTH + steps)
    row.load(line, widthIndex)
    correlateDigits(row, rowOf(left), rowOf(right))
    GUARDS.forEach((guard, index) => correlateGuard(row, guard, rowOf(guards[index]!)))
  })
  const half = (scores: Float32Array): Float32Array[] => new Array<Float32Array>(6).fill(scores)
  return [guards[0]!, ...half(left), guards[1]!, ...half(right), guards[2]!]
}
