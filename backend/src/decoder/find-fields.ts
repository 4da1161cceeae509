import { barPainter } from './blurred-bars'
import { valueAt } from './grey-image'
import { dot } from './least-squares'
import { SCANLINE_SAMPLES } from './scanline'
import { type Field, FIELDS } from './symbology'

const SAMPLES_PER_MODULE = 2
/** The module widths tried, in scanline samples. */
const WIDTHS = Array.from({ length: 12 }, (_, step) => 2.5 * 1.08 ** step)
const WIDTH_CHANGE_COST = 0.06
const SLIP_COST = 0.02

/** Where a scanline's guards and digits lie. */
export interface Layout {
  /** The start of each field, then the end of the last. */
  boundaries: number[]
  /** The fields' mean correlation with their best patterns. */
  correlation: number
}

/** Removes the mean and scales to unit length, so that a dot product is a correlation. */
function normalise(values: Float64Array, noiseFloor = 0): Float64Array {
  let mean = 0
  for (let index = 0; index < values.length; index++) mean += values[index]! / values.length
  for (let index = 0; index < values.length; index++) values[index]! -= mean
  const scale = 1 / Math.sqrt(dot(values, values) + noiseFloor * values.length)
  for (let index = 0; index < values.length; index++) values[index]! *= scale
  return values
}

const paint = barPainter({ blur: 0.6, spread: 0 }, SAMPLES_PER_MODULE)

function templatesOf({ patterns, before, after }: Field): Float64Array[] {
  const padding = 2 * SAMPLES_PER_MODULE
  return patterns.map((pattern) => {
    const modules = `${before[0]!.repeat(2)}${before}${pattern}${after}${after[0]!.repeat(2)}`
    // The neighbouring modules are known, but not what lies beyond them: only their near half counts.
    return normalise(
      paint(modules)
        .slice(padding + 1, -padding - 1)
        .map((darkness) => -darkness),
    )
  })
}

const [START_GUARD, LEFT_DIGIT, MIDDLE_GUARD, END_GUARD] = [0, 1, 7, 14].map((index) => ({
  lead: FIELDS[index]!.before.length,
  templates: templatesOf(FIELDS[index]!),
}))

/** The best and worst correlation with any template, for every width and start. */
function correlate(
  line: Float64Array,
  { lead, templates }: NonNullable<typeof LEFT_DIGIT>,
): Record<'best' | 'inverse', Float32Array> {
  const best = new Float32Array(WIDTHS.length * SCANLINE_SAMPLES)
  const inverse = new Float32Array(best.length)
  const window = new Float64Array(templates[0]!.length)
  WIDTHS.forEach((width, widthIndex) => {
    const step = width / SAMPLES_PER_MODULE
    for (let start = 0; start < SCANLINE_SAMPLES; start++) {
      const first = start - lead * width + 1.5 * step
      for (let index = 0; index < window.length; index++)
        window[index] = valueAt(line, first + index * step)
      normalise(window, 2)
      let highest = -1
      let lowest = 1
      for (let which = 0; which < templates.length; which++) {
        const correlation = dot(window, templates[which]!)
        if (correlation > highest) highest = correlation
        if (correlation < lowest) lowest = correlation
      }
      best[widthIndex * SCANLINE_SAMPLES + start] = highest
      inverse[widthIndex * SCANLINE_SAMPLES + start] = -lowest
    }
  })
  return { best, inverse }
}

function scoreFields(line: Float64Array): Float32Array[] {
  // The right half's patterns are the left half's with dark and light swapped.
  const { best: left, inverse: right } = correlate(line, LEFT_DIGIT!)
  return [
    correlate(line, START_GUARD!).best,
    ...new Array<Float32Array>(6).fill(left),
    correlate(line, MIDDLE_GUARD!).best,
    ...new Array<Float32Array>(6).fill(right),
    correlate(line, END_GUARD!).best,
  ]
}

/** Chains the 15 fields by dynamic programming over start and module width, which may drift. */
export function findFields(line: Float64Array): Layout {
  const scores = scoreFields(line)
  const cameFrom: Int32Array[] = []
  let totals = scores[0]!

  for (let field = 1; field < FIELDS.length; field++) {
    const next = new Float32Array(totals.length).fill(-Infinity)
    const origins = new Int32Array(totals.length)
    const score = scores[field]!
    for (let width = 0; width < WIDTHS.length; width++) {
      for (
        let earlier = Math.max(0, width - 1);
        earlier <= Math.min(WIDTHS.length - 1, width + 1);
        earlier++
      ) {
        const advance = Math.round(FIELDS[field - 1]!.modules * WIDTHS[earlier]!)
        const changeCost = earlier === width ? 0 : WIDTH_CHANGE_COST
        const firstStart = Math.max(advance + 1, Math.floor(FIELDS[field]!.start * WIDTHS[0]!))
        for (let start = firstStart; start < SCANLINE_SAMPLES; start++) {
          const state = width * SCANLINE_SAMPLES + start
          for (let slip = -1; slip <= 1; slip++) {
            const origin = earlier * SCANLINE_SAMPLES + start - advance + slip
            const total = totals[origin]! + score[state]! - changeCost - slip * slip * SLIP_COST
            if (total > next[state]!) {
              next[state] = total
              origins[state] = origin
            }
          }
        }
      }
    }
    cameFrom.unshift(origins)
    totals = next
  }

  let state = totals.reduce((best, total, index) => (total > totals[best]! ? index : best), 0)
  const correlation = totals[state]! / FIELDS.length
  const lastStart = state % SCANLINE_SAMPLES
  const lastWidth = WIDTHS[Math.floor(state / SCANLINE_SAMPLES)]!
  const boundaries = [lastStart, lastStart + FIELDS.at(-1)!.modules * lastWidth]
  for (const origins of cameFrom) {
    state = origins[state]!
    boundaries.unshift(state % SCANLINE_SAMPLES)
  }
  return { boundaries, correlation }
}
