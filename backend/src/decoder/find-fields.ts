import { correlateFields } from './correlate-fields'
import { ROW_LENGTH, STEPS_AT_WIDTH, STEPS_PER_MODULE, WIDTHS } from './scanline-row'
import { type Field, FIELDS, SYMBOL_MODULES } from './symbology'

const WIDTH_CHANGE_COST = 0.06
const SLIP_COST = 0.05
/** A chain that falls this far behind the leader is not followed. */
const BEAM = 0.8
/** The rest of a symbol needs at least this share of the room that its present width would take. */
const TIGHTEST_SQUEEZE = 0.7
const STATES = WIDTHS.length * ROW_LENGTH

/** Where a scanline's guards and digits lie. */
export interface Layout {
  /** The start of each field, then the end of the last. */
  boundaries: number[]
  /** The fields' mean correlation with their best patterns. */
  correlation: number
}

/** The best chains that end with one field, by that field's state: its width and first step. */
interface Chains {
  states: number[]
  totals: Float32Array
  /** The state of the field before. */
  origins: Int16Array
}

function leaderOf({ states, totals }: Chains): number {
  let leader = states[0] ?? 0
  for (const state of states) if (totals[state]! > totals[leader]!) leader = state
  return leader
}

/** Extends the chains that end with `field` by the next field, whose correlations are `scores`. */
function extend(chains: Chains, field: Field, scores: Float32Array): Chains {
  const states: number[] = []
  const totals = new Float32Array(STATES).fill(-Infinity)
  const origins = new Int16Array(STATES)
  const floor = chains.totals[leaderOf(chains)]! - BEAM
  const stepsToCome =
    (SYMBOL_MODULES - field.start - field.modules) * STEPS_PER_MODULE * TIGHTEST_SQUEEZE
  for (const origin of chains.states) {
    const total = chains.totals[origin]!
    if (total <= floor) continue
    const width = (origin / ROW_LENGTH) | 0
    const end = origin - width * ROW_LENGTH + field.modules * STEPS_PER_MODULE
    if (end + stepsToCome > STEPS_AT_WIDTH[width]!) continue
    const widest = Math.min(width + 1, WIDTHS.length - 1)
    for (let nextWidth = Math.max(0, width - 1); nextWidth <= widest; nextWidth++) {
      const carried = total - (nextWidth === width ? 0 : WIDTH_CHANGE_COST)
      const step = ((end * WIDTHS[width]!) / WIDTHS[nextWidth]! + 0.5) | 0
      for (let slip = -1; slip <= 1; slip++) {
        const state = nextWidth * ROW_LENGTH + step + slip
        const extended = carried + scores[state]! - slip * slip * SLIP_COST
        if (extended <= totals[state]!) continue
        if (totals[state] === -Infinity) states.push(state)
        totals[state] = extended
        origins[state] = origin
      }
    }
  }
  return { states, totals, origins }
}

const widthOf = (state: number): number => WIDTHS[Math.floor(state / ROW_LENGTH)]!
const startOf = (state: number): number =>
  ((state % ROW_LENGTH) * widthOf(state)) / STEPS_PER_MODULE

/** Every state that leaves room for a symbol after it. */
const FIRST_STATES = STEPS_AT_WIDTH.flatMap((steps, width) =>
  Array.from(
    { length: steps - SYMBOL_MODULES * STEPS_PER_MODULE * TIGHTEST_SQUEEZE },
    (_, step) => width * ROW_LENGTH + step,
  ),
)

/** Chains the 15 fields by dynamic programming over start and module width, which may drift. */
export function findFields(line: Float64Array): Layout {
  const scores = correlateFields(line)
  const cameFrom: Int16Array[] = []
  let chains: Chains = { states: FIRST_STATES, totals: scores[0]!, origins: new Int16Array() }
  for (let field = 1; field < FIELDS.length; field++) {
    chains = extend(chains, FIELDS[field - 1]!, scores[field]!)
    cameFrom.unshift(chains.origins)
  }

  let state = leaderOf(chains)
  const correlation = chains.totals[state]! / FIELDS.length
  const boundaries = [startOf(state), startOf(state) + FIELDS.at(-1)!.modules * widthOf(state)]
  for (const origins of cameFrom) {
    state = origins[state]!
    boundaries.unshift(startOf(state))
  }
  return { boundaries, correlation }
}
