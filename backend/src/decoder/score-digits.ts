import { barPainter, type Optics } from './blurred-bars'
import { combine, dot } from './least-squares'
import { paintSymbol, QUIET_MODULES, SAMPLES_PER_MODULE } from './symbol-model'
import { DIGIT_FIELDS, type Field, joinPatterns } from './symbology'

/** How far a digit's blur reaches into its neighbours. */
const OVERLAP_MODULES = 2

/**
 * For each of the 12 digits, the squared error that each of its 20 patterns would leave, while the
 * other digits keep their present `choices`.
 */
export function scoreDigits(observed: Float64Array, optics: Optics, choices: number[]): number[][] {
  const paint = barPainter(optics, SAMPLES_PER_MODULE)
  const templatesOf = ({ patterns, before, after }: Field): Float64Array[] =>
    patterns.map((pattern) =>
      paint(before.repeat(OVERLAP_MODULES) + pattern + after.repeat(OVERLAP_MODULES)),
    )
  const halves = [templatesOf(DIGIT_FIELDS[0]!), templatesOf(DIGIT_FIELDS[6]!)]
  const residual = combine([observed, paintSymbol(joinPatterns(choices), optics)], [1, -1])

  return DIGIT_FIELDS.map(({ start }, digit) => {
    const templates = halves[digit < 6 ? 0 : 1]!
    const present = templates[choices[digit]!]!
    const first = (start + QUIET_MODULES - OVERLAP_MODULES) * SAMPLES_PER_MODULE
    return templates.map((template) => {
      let error = 0
      for (let index = 0; index < template.length; index++) {
        const difference = residual[first + index]! + present[index]! - template[index]!
        error += difference * difference
      }
      return error
    })
  })
}

/** The mean squared error overall and in the worst seven modules, beside the bars' own variance. */
export function measureMisfit(
  observed: Float64Array,
  optics: Optics,
  choices: number[],
): { mean: number; worst: number; variance: number } {
  const expected = paintSymbol(joinPatterns(choices), optics)
  const residual = combine([observed, expected], [1, -1])
  const quiet = QUIET_MODULES * SAMPLES_PER_MODULE
  const bars = expected.subarray(quiet, -quiet)
  const variance =
    dot(bars, bars) / bars.length - (bars.reduce((sum, value) => sum + value) / bars.length) ** 2
  const size = 7 * SAMPLES_PER_MODULE
  let worst = 0
  for (let first = 0; first + size <= residual.length; first += SAMPLES_PER_MODULE) {
    const stretch = residual.subarray(first, first + size)
    worst = Math.max(worst, dot(stretch, stretch) / size)
  }
  return { mean: dot(residual, residual) / residual.length, worst, variance }
}
