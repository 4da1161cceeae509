import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'
import { type DecodeJob, type DecodeOutcome, decodePicture } from './decode-picture'

/** Left alone, each thread lets tens of megabytes of spent uploads and pixels pile up. */
const MAX_SPENT_BYTES = 12 * 2 ** 20

setFlagsFromString('--expose-gc')
const collectGarbage = runInNewContext('gc') as () => void
const bytesOutsideHeap = (): number => process.memoryUsage().external
let bytesInUse = bytesOutsideHeap()

export default async function decode(job: DecodeJob): Promise<DecodeOutcome> {
  const outcome = await decodePicture(job)
  if (bytesOutsideHeap() - bytesInUse > MAX_SPENT_BYTES) {
    collectGarbage()
    bytesInUse = bytesOutsideHeap()
  }
  return outcome
}
