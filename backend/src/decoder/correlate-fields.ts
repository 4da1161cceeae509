import { barPainter } from './blurred-bars'
import { valueAt } from './grey-image'
import { SCANLINE_SAMPLES } from './scanline'
import { FIELDS } from './symbology'

/** The module widths tried, in scanline samples. */
export const WIDTHS = Array.from({ length: 14 }, (_, step) => 2.15 * 1.08 ** step)

const SAMPLES_PER_MODULE = 2
const NOISE_VARIANCE = 2
const paint = barPainter({ blur: 0.6, spread: 0 }, SAMPLES_PER_MODULE)

interface Templates {
  /** The modules of context before the field. */
  lead: number
  size: number
  /** One template after another, each with mean 0 and length 1. */
  values: Float64Array
}

function templatesOf(field: number): Templates {
  const { patterns, before, after } = FIELDS[field]!
  // The neighbouring modules are known, but not what lies beyond, so only their near half counts.
  const trimmed = 2 * SAMPLES_PER_MODULE + 1
  const values = patterns.flatMap((pattern) => {
    const modules = before[0]!.repeat(2) + before + pattern + after + after[0]!.repeat(2)
    const darkness = [...paint(modules)].slice(trimmed, -trimmed)
    const mean = darkness.reduce((sum, value) => sum + value) / darkness.length
    const brightness = darkness.map((value) => mean - value)
    return brightness.map((value) => value / Math.hypot(...brightness))
  })
  return {
    lead: before.length,
    size: values.length / patterns.length,
    values: Float64Array.from(values),
  }
}

const START_GUARD = templatesOf(0)
const LEFT_DIGIT = templatesOf(1)
const MIDDLE_GUARD = templatesOf(7)
const END_GUARD = templatesOf(14)

interface Correlations {
  best: Float32Array
  /** The best with dark and light swapped. */
  inverse: Float32Array
}

/** Fills in each odd entry from its neighbours. */
function interpolate(scores: Float32Array): Float32Array {
  for (let index = 1; index < scores.length - 1; index += 2)
    scores[index] = (scores[index - 1]! + scores[index + 1]!) / 2
  return scores
}

// Most of a scan's time is spent here, hence the flat arrays and the skipping of odd starts.
function correlate(line: Float64Array, { lead, size, values }: Templates): Correlations {
  const best = new Float32Array(WIDTHS.length * SCANLINE_SAMPLES)
  const inverse = new Float32Array(best.length)
  const window = new Float64Array(size)
  for (let state = 0; state < best.length; state += 2) {
    const width = WIDTHS[Math.floor(state / SCANLINE_SAMPLES)]!
    const step = width / SAMPLES_PER_MODULE
    const first = (state % SCANLINE_SAMPLES) - lead * width + 1.5 * step
    let sum = 0
    let squares = 0
    for (let index = 0; index < size; index++) {
      const value = valueAt(line, first + index * step)
      window[index] = value
      sum += value
      squares += value * value
    }
    let highest = -Infinity
    let lowest = Infinity
    for (let template = 0; template < values.length; template += size) {
      let product = 0
      for (let index = 0; index < size; index += 2) {
        product +=
          window[index]! * values[template + index]! +
          window[index + 1]! * values[template + index + 1]!
      }
      if (product > highest) highest = product
      if (product < lowest) lowest = product
    }
    const length = Math.sqrt(squares - (sum * sum) / size + NOISE_VARIANCE * size)
    best[state] = highest / length
    inverse[state] = -lowest / length
  }
  return { best: interpolate(best), inverse: interpolate(inverse) }
}

/**
 * For each of the 15 fields, the normalised correlation of its best pattern with the scanline, at
 * `widthIndex * SCANLINE_SAMPLES + start`.
 */
export function correlateFields(line: Float64Array): Float32Array[] {
  // The right half's patterns are the left half's with dark and light swapped.
  const { best: left, inverse: right } = correlate(line, LEFT_DIGIT)
  return [
    correlate(line, START_GUARD).best,
    ...new Array<Float32Array>(6).fill(left),
    correlate(line, MIDDLE_GUARD).best,
    ...new Array<Float32Array>(6).fill(right),
    correlate(line, END_GUARD).best,
  ]
}
