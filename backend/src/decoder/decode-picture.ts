import type { GreyImage } from './grey-image'
import { loadPicture } from './load-picture'
import type { Reading } from './read-scanline'
import { scanPicture } from './scan-picture'
import { provenCode } from './weigh-readings'
import { askZxing } from './zxing'

export interface DecodeJob {
  bytes: Uint8Array
  longestSide: number
}

export type DecodeOutcome =
  { kind: 'read'; ean13: string } | { kind: 'other-kind' | 'nothing' | 'damaged' }

/** A third of a 12-megapixel photo's width, at which sharp shrinks a JPEG while loading it. */
const SMALL_SIDE = 1344
/** Up to here, shrinking costs more than it saves. */
const SHRINK_ABOVE = 2000
const LARGE_SIDE = 4096
const SCAN_BUDGET_MS = 750
/** A large photo's small copy gets this share of the budget, leaving time for the full size. */
const SMALL_COPY_SHARE = 0.4
/** Read whatever the clock says, so that a busy server still answers an easy picture. */
const ASSURED_SCANLINES = 7

export async function decodePicture(
  { bytes, longestSide }: DecodeJob,
  budgetMs = SCAN_BUDGET_MS,
): Promise<DecodeOutcome> {
  const start = performance.now()
  const readings: Reading[] = []
  let scanlines = 0

  function scan(image: GreyImage, budgetShare = 1): string | null {
    for (const reading of scanPicture(image)) {
      if (reading) readings.push(reading)
      const ean13 = provenCode(readings)
      if (ean13) return ean13
      if (++scanlines >= ASSURED_SCANLINES && performance.now() > start + budgetMs * budgetShare)
        break
    }
    return null
  }

  const isLarge = longestSide > SHRINK_ABOVE
  const small = await loadPicture(bytes, isLarge ? SMALL_SIDE : SHRINK_ABOVE).catch(() => null)
  if (!small) return { kind: 'damaged' }
  let ean13 = scan(small, isLarge ? SMALL_COPY_SHARE : 1)
  // Loading again takes a good part of the budget.
  if (!ean13 && isLarge && performance.now() < start + budgetMs * 0.75) {
    const large = await loadPicture(bytes, LARGE_SIDE).catch(() => null)
    ean13 = large && scan(large)
  }
  if (ean13) return { kind: 'read', ean13 }

  const opinion = await askZxing(small)
  ean13 = provenCode(readings, opinion.ean13)
  if (ean13) return { kind: 'read', ean13 }
  return { kind: opinion.hasOtherKind ? 'other-kind' : 'nothing' }
}
