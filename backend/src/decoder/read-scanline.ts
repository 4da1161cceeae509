import { bestCodes } from './best-codes'
import { findFields } from './find-fields'
import { measureMisfit, scoreDigits } from './score-digits'
import {
  guessModel,
  observedDarkness,
  refineModel,
  SAMPLES_PER_MODULE,
  type SymbolModel,
} from './symbol-model'
import { DIGIT_MODULES, joinPatterns } from './symbology'

/** The valid code that fits a scanline best, and how far it can be trusted. */
export interface Reading {
  ean13: string
  /** How much worse the next valid code fits, in units of one digit's leftover error. */
  margin: number
  /** How much better the digits would fit if they need not form a valid code, in the same units. */
  strain: number
  /** The mean squared error, as a share of the bars' variance. */
  misfit: number
  /** The same for the worst stretch, which shows a covered digit or a missing guard. */
  worstMisfit: number
}

const MIN_CORRELATION = 0.68
const FITTING_ROUNDS = 4
/** Keeps a flawless picture from dividing by zero. */
const MIN_ERROR = 0.0005

/** Sharp bars can follow a crumpled surface. Blurred ones need a stiff warp to hold them in place. */
const STARTS = [
  { blur: 0.5, firstCurves: 6, curves: 7 },
  { blur: 0.85, firstCurves: 3, curves: 4 },
]

interface Fit {
  model: SymbolModel
  choices: number[]
  curves: number
}

const cheapest = (costs: number[]): number => costs.indexOf(Math.min(...costs))

/** Picks patterns and refines the model in turn, without regard to parity or check digit. */
function fitFreely(
  line: Float64Array,
  boundaries: number[],
  { blur, firstCurves, curves }: (typeof STARTS)[number],
): Fit {
  let model = guessModel(line, boundaries, blur, firstCurves)
  let choices = new Array<number>(12).fill(0)
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    choices = scoreDigits(observedDarkness(line, model), model, choices).map(cheapest)
    model = refineModel(line, model, joinPatterns(choices), curves)
  }
  return { model, choices, curves }
}

function readFit(line: Float64Array, { model, choices, curves }: Fit): Reading {
  const observed = observedDarkness(line, model)
  const costs = scoreDigits(observed, model, choices)
  const [best, second] = bestCodes(costs)
  const freeCost = costs.reduce((sum, patterns) => sum + Math.min(...patterns), 0)
  const refined = refineModel(line, model, joinPatterns(best.choices), curves)
  const { mean, worst, variance } = measureMisfit(
    observedDarkness(line, refined),
    refined,
    best.choices,
  )
  const digitError = Math.max(MIN_ERROR, mean) * DIGIT_MODULES * SAMPLES_PER_MODULE
  return {
    ean13: best.ean13,
    margin: (second.cost - best.cost) / digitError,
    strain: (best.cost - freeCost) / digitError,
    misfit: mean / variance,
    worstMisfit: worst / variance,
  }
}

/** Null when the scanline holds nothing like a symbol. */
export function readScanline(line: Float64Array): Reading | null {
  const { boundaries, correlation } = findFields(line)
  if (correlation < MIN_CORRELATION) return null
  const readings = STARTS.map((start) => readFit(line, fitFreely(line, boundaries, start)))
  return readings.reduce((best, reading) => (reading.misfit < best.misfit ? reading : best))
}
