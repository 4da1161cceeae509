import { correlateFields, WIDTHS } from './correlate-fields'
import { SCANLINE_SAMPLES } from './scanline'
import { type Field, FIELDS, SYMBOL_MODULES } from './symbology'

const WIDTH_CHANGE_COST = 0.06
const SLIP_COST = 0.02
/** A chain that falls this far behind the leader is not followed. */
const BEAM = 0.8

/** Where a scanline's guards and digits lie. */
export interface Layout {
  /** The start of each field, then the end of the last. */
  boundaries: number[]
  /** The fields' mean correlation with their best patterns. */
  correlation: number
}

function leaderOf(totals: Float32Array): number {
  let leader = 0
  for (let state = 1; state < totals.length; state++)
    if (totals[state]! > totals[leader]!) leader = state
  return leader
}

/** Extends the chains that end with `field` by the next field, whose correlations are `scores`. */
function extend(
  totals: Float32Array,
  field: Field,
  scores: Float32Array,
): { next: Float32Array; origins: Int16Array } {
  const next = new Float32Array(totals.length).fill(-Infinity)
  const origins = new Int16Array(totals.length)
  const floor = totals[leaderOf(totals)]! - BEAM
  // Leaves room for the rest of the symbol.
  const lastStart = SCANLINE_SAMPLES - (SYMBOL_MODULES - field.start - field.modules) * WIDTHS[0]!
  for (let origin = 0; origin < totals.length; origin++) {
    if (totals[origin]! <= floor) continue
    const width = Math.floor(origin / SCANLINE_SAMPLES)
    const start = (origin % SCANLINE_SAMPLES) + Math.round(field.modules * WIDTHS[width]!)
    if (start > lastStart) continue
    for (
      let nextWidth = Math.max(0, width - 1);
      nextWidth <= width + 1 && nextWidth < WIDTHS.length;
      nextWidth++
    ) {
      const carried = totals[origin]! - (nextWidth === width ? 0 : WIDTH_CHANGE_COST)
      for (let slip = -1; slip <= 1; slip++) {
        const state = nextWidth * SCANLINE_SAMPLES + start + slip
        const total = carried + scores[state]! - slip * slip * SLIP_COST
        if (total > next[state]!) {
          next[state] = total
          origins[state] = origin
        }
      }
    }
  }
  return { next, origins }
}

/** Chains the 15 fields by dynamic programming over start and module width, which may drift. */
export function findFields(line: Float64Array): Layout {
  const scores = correlateFields(line)
  const cameFrom: Int16Array[] = []
  let totals = scores[0]!
  for (let field = 1; field < FIELDS.length; field++) {
    const { next, origins } = extend(totals, FIELDS[field - 1]!, scores[field]!)
    cameFrom.unshift(origins)
    totals = next
  }

  let state = leaderOf(totals)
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
