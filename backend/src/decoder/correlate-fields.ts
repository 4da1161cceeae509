import { barPainter } from './blurred-bars'
import { valueAt } from './grey-image'
import { combine, dot } from './least-squares'
import { SCANLINE_SAMPLES } from './scanline'
import { type Field, FIELDS } from './symbology'

/** The module widths tried, in scanline samples. */
export const WIDTHS = Array.from({ length: 14 }, (_, step) => 2.15 * 1.08 ** step)
/** At each width, a field is tried at every half module. */
export const STEPS_PER_MODULE = 2
export const STEPS_AT_WIDTH = WIDTHS.map((width) =>
  Math.floor((SCANLINE_SAMPLES * STEPS_PER_MODULE) / width),
)
/** Scores are held at `widthIndex * ROW_LENGTH + step`. */
export const ROW_LENGTH = STEPS_AT_WIDTH[0]!

/** Keeps flat paper from matching a pattern with its noise. */
const NOISE_VARIANCE = 2
/** The steps beyond each end of a scanline that a template can reach. */
const PADDING = 8 * STEPS_PER_MODULE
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
const DIGIT_EDGES = Uint8Array.from(
  DIGIT.patterns.flatMap((pattern) =>
    [...pattern.matchAll(/(?=01|10)/g)].map(({ index }) => index + 1),
  ),
)
const DIGIT_SCALES = Float64Array.from(
  DIGIT.patterns,
  (pattern) => 1 / normOf(templateOf(DIGIT, pattern)),
)

const GUARDS = FIELDS.filter(({ patterns }) => patterns.length === 1).map((field) => {
  const template = templateOf(field, field.patterns[0]!)
  return { field, template: combine([template], [1 / normOf(template)]) }
})

/** A scanline resampled for one module width, with running sums that give any window's contrast. */
class Row {
  readonly values = new Float64Array(ROW_LENGTH + 2 * PADDING)
  private readonly sums = new Float64Array(this.values.length + 1)
  private readonly squares = new Float64Array(this.values.length + 1)

  load(line: Float64Array, widthIndex: number): void {
    const { values, sums, squares } = this
    const stepLength = WIDTHS[widthIndex]! / STEPS_PER_MODULE
    const end = STEPS_AT_WIDTH[widthIndex]! + 2 * PADDING
    for (let index = 0; index < end; index++) {
      const value = valueAt(line, (index - PADDING + 0.5) * stepLength)
      values[index] = value
      sums[index + 1] = sums[index]! + value
      squares[index + 1] = squares[index]! + value * value
    }
  }

  contrast(first: number, size: number): number {
    const sum = this.sums[first + size]! - this.sums[first]!
    const squares = this.squares[first + size]! - this.squares[first]!
    return Math.sqrt(squares - (sum * sum) / size + NOISE_VARIANCE * size)
  }

  product(first: number, template: Float64Array): number {
    const { values } = this
    let even = 0
    let odd = 0
    for (let index = 0; index < template.length; index += 2) {
      even += values[first + index]! * template[index]!
      odd += values[first + index + 1]! * template[index + 1]!
    }
    return even + odd
  }
}

/** Where a field's template begins in a row, when the field itself begins at step 0. */
const leadOf = ({ before }: Field): number => PADDING - (before.length - 0.5) * STEPS_PER_MODULE

/** The right half's patterns are the left half's with dark and light swapped. */
function correlateDigits(row: Row, left: Float32Array, right: Float32Array): void {
  const products = new Float64Array(DIGIT_PARTS.length)
  const lead = leadOf(DIGIT) | 0
  for (let step = 0; step < left.length; step++) {
    for (let part = 0; part < products.length; part++)
      products[part] = row.product(lead + step, DIGIT_PARTS[part]!)
    let highest = -Infinity
    let lowest = Infinity
    for (let pattern = 0; pattern < DIGIT_SCALES.length; pattern++) {
      const edges =
        products[DIGIT_EDGES[3 * pattern]!]! -
        products[DIGIT_EDGES[3 * pattern + 1]!]! +
        products[DIGIT_EDGES[3 * pattern + 2]!]!
      const product = (products[0]! + edges) * DIGIT_SCALES[pattern]!
      if (product > highest) highest = product
      if (product < lowest) lowest = product
    }
    const contrast = row.contrast(lead + step, EMPTY_DIGIT.length)
    left[step] = highest / contrast
    right[step] = -lowest / contrast
  }
}

function correlateGuard(row: Row, guard: (typeof GUARDS)[number], scores: Float32Array): void {
  const { field, template } = guard
  const lead = leadOf(field) | 0
  for (let step = 0; step < scores.length; step++)
    scores[step] = row.product(lead + step, template) / row.contrast(lead + step, template.length)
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
