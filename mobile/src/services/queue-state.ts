import type { ClockCheck } from './device-clock'
import { type Edit, toEdit } from './edits'

const FORMAT_VERSION = 2

/** An account's queue, as it is stored. */
export interface QueueState {
  version: number
  deviceId: string
  nextSequence: number
  lastClockCheck: ClockCheck | null
  edits: Edit[]
}

export function emptyQueue(deviceId: string): QueueState {
  return { version: FORMAT_VERSION, deviceId, nextSequence: 1, lastClockCheck: null, edits: [] }
}

/** The first format knew nothing of the clock, and had one time for all of an edit's counts. */
function fromFirstFormat(state: QueueState): QueueState {
  const edits = state.edits.map((edit) => ({
    ...toEdit(edit, edit.sequence, { madeAt: edit.madeAt, clockOrigin: 0 }),
    refusal: edit.refusal,
  }))
  return { ...state, version: FORMAT_VERSION, lastClockCheck: null, edits }
}

export function parseQueue(text: string): QueueState {
  const state = JSON.parse(text) as QueueState
  if (state.version === 1) return fromFirstFormat(state)
  if (state.version === FORMAT_VERSION) return state
  throw new Error('This device holds edits from a newer version. Update the app.')
}
