import { collectGarbage } from './collect-garbage'
import type { GreyImage } from './grey-image'
import { loadPicture } from './load-picture'
import { scanPicture } from './scan-picture'
import { provenCode, type Reading } from './weigh-readings'
import { askZxing } from './zxing'

export interface DecodeJob {
  bytes: Uint8Array
  longestSide: number
}

export type DecodeOutcome =
  { kind: 'read'; ean13: string } | { kind: 'other-kind' | 'nothing' | 'damaged' }

/** A quarter of a 12-megapixel photo's width. Smaller loads faster, but loses distant codes. */
const SMALL_SIDE = 1008
/** Up to here, shrinking costs more than it saves. */
const SHRINK_ABOVE = 2000
const LARGE_SIDE = 4096
const HEAVY_FILE_BYTES = 5_000_000
/** After this many scanlines of a large photo's small copy, the full size is the better bet. */
const SMALL_COPY_SCANLINES = 7
/** The search ends by itself. This only keeps a slow or busy server's answer within a second. */
const TIME_LIMIT_MS = 750
/** Loading and searching the full size cannot be interrupted, so it must begin this early. */
const LARGE_COPY_MS = 300
/** Read whatever the clock says, so that a busy server still answers an easy picture. */
const ASSURED_SCANLINES = 7

export async function decodePicture(
  { bytes, longestSide }: DecodeJob,
  timeLimitMs = TIME_LIMIT_MS,
): Promise<DecodeOutcome> {
  const deadline = performance.now() + timeLimitMs
  const readings: Reading[] = []
  let scanlines = 0

  function scan(image: GreyImage, scanlineLimit = Infinity): string | null {
    for (const reading of scanPicture(image)) {
      if (reading) readings.push(reading)
      const ean13 = provenCode(readings)
      if (ean13) return ean13
      if (++scanlines >= scanlineLimit) break
      if (scanlines >= ASSURED_SCANLINES && performance.now() > deadline) break
    }
    return null
  }

  if (longestSide > LARGE_SIDE || bytes.length > HEAVY_FILE_BYTES) collectGarbage()
  const isLarge = longestSide > SHRINK_ABOVE
  const small = await loadPicture(bytes, isLarge ? SMALL_SIDE : SHRINK_ABOVE).catch(() => null)
  if (!small) return { kind: 'damaged' }
  let ean13 = scan(small, isLarge ? SMALL_COPY_SCANLINES : Infinity)
  if (!ean13 && isLarge && performance.now() < deadline - LARGE_COPY_MS) {
    collectGarbage()
    const large = await loadPicture(bytes, LARGE_SIDE).catch(() => null)
    ean13 = large && scan(large)
  }
  if (ean13) return { kind: 'read', ean13 }

  const opinion = await askZxing(small)
  ean13 = provenCode(readings, opinion.ean13)
  if (ean13) return { kind: 'read', ean13 }
  return { kind: opinion.hasOtherKind ? 'other-kind' : 'nothing' }
}
