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
import { DIGIT_MODULES, joinPatterns, SYMBOL_MODULES } from './symbology'
import { isDecisive, type Reading } from './weigh-readings'

const MIN_CORRELATION = 0.68
const FITTING_ROUNDS = 4
/** Keeps a flawless picture from dividing by zero. */
const MIN_ERROR = 0.0005

/** A first guess at the blur, and how many curves the warp has at first and when refined. */
interface Start {
  blur: number
  firstCurves: number
  curves: number
}

// Sharp bars can follow a crumpled surface. Blurred ones need a stiff warp to hold them in place.
const SHARP: Start = { blur: 0.5, firstCurves: 6, curves: 7 }
const BLURRED: Start = { blur: 0.85, firstCurves: 3, curves: 4 }
const OUT_OF_FOCUS: Start = { blur: 1, firstCurves: 2, curves: 3 }
/** Blur washes out the guards, so the ends may have been found this many modules off. */
const END_SHIFTS = [-1.3, 0, 1.3]
/** A close, blurred fit that is not a valid code is worth a second try as out of focus. */
const RETRY = { minStrain: 0.1, minBlur: 0.7, maxMisfit: 0.17 }
const GAMMA = 2.2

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
  { blur, firstCurves, curves }: Start,
): Fit {
  let model = guessModel(line, boundaries, blur, firstCurves)
  let choices = new Array<number>(12).fill(0)
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    choices = scoreDigits(observedDarkness(line, model), model, choices).map(cheapest)
    model = refineModel(line, model, joinPatterns(choices), curves)
  }
  return { model, choices, curves }
}

function readFit(line: Float64Array, { model: freeModel, choices, curves }: Fit): Reading {
  // The free fit has bent itself around any wrong digits, so the valid code gets a fit of its own.
  const [candidate] = bestCodes(scoreDigits(observedDarkness(line, freeModel), freeModel, choices))
  const model = refineModel(line, freeModel, joinPatterns(candidate.choices), curves)
  const observed = observedDarkness(line, model)
  const costs = scoreDigits(observed, model, candidate.choices)
  const [best, second] = bestCodes(costs)
  const freeCost = costs.reduce((sum, patterns) => sum + Math.min(...patterns), 0)
  const { mean, worst, variance } = measureMisfit(observed, model, best.choices)
  const digitError = Math.max(MIN_ERROR, mean) * DIGIT_MODULES * SAMPLES_PER_MODULE
  return {
    ean13: best.ean13,
    margin: (second.cost - best.cost) / digitError,
    strain: (best.cost - freeCost) / digitError,
    misfit: mean / variance,
    worstMisfit: worst / variance,
    blur: model.blur,
  }
}

function shiftEnds(boundaries: number[], startShift: number, endShift: number): number[] {
  const first = boundaries[0]!
  const length = boundaries.at(-1)! - first
  return boundaries.map((boundary) => {
    const shift = startShift + ((endShift - startShift) * (boundary - first)) / length
    return boundary + (shift * length) / SYMBOL_MODULES
  })
}

/** Fits from several guesses at the ends, and reads the closest fit. */
function readOutOfFocus(line: Float64Array, boundaries: number[]): Reading {
  // A lens blurs light itself, before the camera's gamma curve.
  const light = line.map((value) => 255 * (value / 255) ** GAMMA)
  const fits = END_SHIFTS.flatMap((startShift) =>
    END_SHIFTS.map((endShift) => {
      const fit = fitFreely(light, shiftEnds(boundaries, startShift, endShift), OUT_OF_FOCUS)
      const { mean, variance } = measureMisfit(
        observedDarkness(light, fit.model),
        fit.model,
        fit.choices,
      )
      return { fit, misfit: mean / variance }
    }),
  )
  return readFit(light, closest(fits).fit)
}

function closest<T extends { misfit: number }>(candidates: T[]): T {
  return candidates.reduce((best, candidate) => (candidate.misfit < best.misfit ? candidate : best))
}

/** Null when the scanline holds nothing like a symbol. */
export function readScanline(line: Float64Array): Reading | null {
  const { boundaries, correlation } = findFields(line)
  if (correlation < MIN_CORRELATION) return null
  const asSharp = readFit(line, fitFreely(line, boundaries, SHARP))
  if (isDecisive(asSharp)) return asSharp
  const reading = closest([asSharp, readFit(line, fitFreely(line, boundaries, BLURRED))])
  const { strain, blur, misfit } = reading
  if (strain < RETRY.minStrain || blur < RETRY.minBlur || misfit > RETRY.maxMisfit) return reading
  return closest([reading, readOutOfFocus(line, boundaries)])
}
