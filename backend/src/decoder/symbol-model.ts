import { barPainter, type Optics } from './blurred-bars'
import { valueAt } from './grey-image'
import { combine, multiply, polynomials, solveLeastSquares } from './least-squares'
import { FIELDS, SYMBOL_MODULES } from './symbology'
import { zeros } from './zeros'

export const SAMPLES_PER_MODULE = 3
export const QUIET_MODULES = 3

const SPAN = SYMBOL_MODULES + 2 * QUIET_MODULES
const SAMPLES = SPAN * SAMPLES_PER_MODULE
const QUIET_ZONE = '0'.repeat(QUIET_MODULES)
const GRID = Float64Array.from({ length: SAMPLES }, (_, index) => (2 * index + 1) / SAMPLES - 1)
const WARP_CURVES = polynomials(GRID, 7)
const LIGHT_CURVES = polynomials(GRID, 5)
const NUDGE = 0.02

/** How a symbol appears on a scanline. The arrays hold three samples for each module. */
export interface SymbolModel extends Optics {
  /** Where each sample lies on the scanline. */
  positions: Float64Array
  paper: Float64Array
  /** What full ink adds to the paper's brightness, so a negative number. */
  ink: Float64Array
}

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value))

export function paintSymbol(modules: string, optics: Optics): Float64Array {
  return barPainter(optics, SAMPLES_PER_MODULE)(QUIET_ZONE + modules + QUIET_ZONE)
}

function resample(line: Float64Array, positions: Float64Array): Float64Array {
  const values = zeros(SAMPLES)
  for (let index = 0; index < SAMPLES; index++) values[index] = valueAt(line, positions[index]!)
  return values
}

/** A first guess: a smooth curve through the fields' boundaries, and light from local statistics. */
export function guessModel(
  line: Float64Array,
  boundaries: number[],
  blur: number,
  curves: number,
): SymbolModel {
  const modules = [...FIELDS.map(({ start }) => start), SYMBOL_MODULES]
  const points = Float64Array.from(modules, (module) => (2 * (module + QUIET_MODULES)) / SPAN - 1)
  const warp = solveLeastSquares(polynomials(points, curves), Float64Array.from(boundaries))
  const positions = combine(WARP_CURVES.slice(0, curves), warp)

  const trendCurves = LIGHT_CURVES.slice(0, 2)
  const trend = (values: Float64Array): Float64Array =>
    combine(trendCurves, solveLeastSquares(trendCurves, values))
  const seen = resample(line, positions)
  const mean = trend(seen)
  const deviation = trend(combine([seen, mean], [1, -1]).map(Math.abs))
  // Blur pulls the samples towards the mean, so the true contrast is more than it looks.
  const contrast = 2 + 3 * blur * blur
  const paper = combine([mean, deviation], [1, contrast / 2])
  return { positions, paper, ink: combine([deviation], [-contrast]), blur, spread: 0 }
}

/** The scanline with warp and lighting taken out: 0 for paper and 1 for ink. */
export function observedDarkness(
  line: Float64Array,
  { positions, paper, ink }: SymbolModel,
): Float64Array {
  const darkness = resample(line, positions)
  for (let index = 0; index < SAMPLES; index++)
    darkness[index] = (darkness[index]! - paper[index]!) / Math.min(-1, ink[index]!)
  return darkness
}

/** One Gauss-Newton step towards the warp, optics and lighting that best explain the scanline. */
export function refineModel(
  line: Float64Array,
  model: SymbolModel,
  modules: string,
  curves: number,
): SymbolModel {
  const { positions, ink, blur, spread } = model
  const darkness = paintSymbol(modules, model)
  const effectOf = (optics: Optics): Float64Array =>
    multiply(ink, combine([paintSymbol(modules, optics), darkness], [1 / NUDGE, -1 / NUDGE]))
  const byShift = zeros(SAMPLES)
  for (let index = 1; index < SAMPLES - 1; index++) {
    const distance = Math.max(0.1, positions[index + 1]! - positions[index - 1]!)
    byShift[index] = (ink[index]! * (darkness[index - 1]! - darkness[index + 1]!)) / distance
  }

  const warpCurves = WARP_CURVES.slice(0, curves)
  const weights = solveLeastSquares(
    [
      ...LIGHT_CURVES,
      ...LIGHT_CURVES.map((curve) => multiply(curve, darkness)),
      ...warpCurves.map((curve) => multiply(curve, byShift)),
      effectOf({ blur: blur + NUDGE, spread }),
      effectOf({ blur, spread: spread + NUDGE }),
    ],
    resample(line, positions),
  )
  return {
    paper: combine(LIGHT_CURVES, weights.splice(0, LIGHT_CURVES.length)),
    ink: combine(LIGHT_CURVES, weights.splice(0, LIGHT_CURVES.length)),
    positions: combine([positions, ...warpCurves], [1, ...weights.splice(0, curves)]),
    blur: clamp(blur + clamp(weights[0]!, -0.15, 0.15), 0.2, 1.4),
    spread: clamp(spread + weights[1]!, -0.4, 0.4),
  }
}
