import {
  decodeApi,
  readBarcode,
  type SetDetail,
  setsApi,
  type SetSummary,
} from '@set-tracker/domain'
import { setQueryKey } from '@/hooks/useSet'
import { callApi } from '@/services/api'
import { ApiError, isUnreachable } from '@/services/api-error'
import { findCachedSetsByBarcode } from '@/services/offline-catalogue'
import { queryClient } from '@/services/query-client'
import { prepareUpload } from './device/pictures'
import type { Problem } from './problems'

const GIVE_UP_MS = 10_000
/** The server may know more sets for a code than this device does, so it gets a head start. */
const SERVER_HEAD_START_MS = 400

export type Outcome =
  | { kind: 'found'; sets: SetSummary[] }
  | { kind: 'not-in-catalogue'; ean13: string }
  | { kind: Exclude<Problem, 'not-in-catalogue'> }

/** Set numbers have at most seven digits before their variant, and names have letters. */
export function isSearchText(text: string): boolean {
  return /[^\d\s-]/.test(text) || /^\d{1,7}(-\d{1,2})?$/.test(text.trim())
}

function keepOnDevice(set: SetDetail): void {
  const queryKey = setQueryKey(set.setNumber)
  queryClient.setQueryDefaults(queryKey, { meta: { persist: true } })
  queryClient.setQueryData(queryKey, set)
}

async function askServer(ean13: string, timeoutMs: number): Promise<Outcome> {
  try {
    const params = { code: ean13 }
    const { items } = await callApi(setsApi.findSetsByBarcode, { params }, { timeoutMs })
    items.forEach(keepOnDevice)
    return { kind: 'found', sets: items }
  } catch (error) {
    const isUnknown = error instanceof ApiError && error.status === 404
    return isUnknown ? { kind: 'not-in-catalogue', ean13 } : { kind: 'unreachable' }
  }
}

export async function lookUpCode(code: string, timeoutMs = GIVE_UP_MS): Promise<Outcome> {
  const reading = readBarcode(code)
  if (reading.kind !== 'valid') return reading

  const answer = askServer(reading.ean13, timeoutMs)
  const headStart = new Promise<null>((end) => setTimeout(() => end(null), SERVER_HEAD_START_MS))
  const early = await Promise.race([answer, headStart])
  if (early && early.kind !== 'unreachable') return early

  const sets = findCachedSetsByBarcode(reading.ean13)
  return sets.length > 0 ? { kind: 'found', sets } : answer
}

function decodeFailure(error: unknown): Outcome {
  if (isUnreachable(error)) return { kind: 'unreachable' }
  if (!(error instanceof ApiError) || error.status !== 422) return { kind: 'bad-picture' }
  return { kind: error.code === 'unsupported_code' ? 'unsupported' : 'nothing-read' }
}

/** Reads a picture's code on the server and looks it up, both within one time limit. */
export async function lookUpPicture(picture: string | Promise<string>): Promise<Outcome> {
  try {
    const upload = await prepareUpload(await picture)
    const deadline = Date.now() + GIVE_UP_MS
    const { code } = await callApi(decodeApi.decodeBarcode, {}, { upload, timeoutMs: GIVE_UP_MS })
    return await lookUpCode(code, deadline - Date.now())
  } catch (error) {
    return decodeFailure(error)
  }
}
