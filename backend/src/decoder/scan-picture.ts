import { type GreyImage, pyramidOf } from './grey-image'
import { rankRegions } from './rank-regions'
import { type Reading, readScanline } from './read-scanline'
import { type Band, takeScanline } from './scanline'

const MAX_REGIONS = 5
/** Thick bands average out noise. Thin ones slip between glare, creases and print. */
const BANDS: Band[] = [
  { offset: 0, thickness: 0.25 },
  { offset: -0.26, thickness: 0.22 },
  { offset: 0.26, thickness: 0.22 },
  { offset: -0.13, thickness: 0.08 },
  { offset: 0.13, thickness: 0.08 },
  { offset: -0.42, thickness: 0.08 },
  { offset: 0.42, thickness: 0.08 },
]
/** A region is dropped when this many bands have shown nothing like a symbol. */
const TRIAL_BANDS = 3
const PROMISING_MISFIT = 0.35

/** Reads one scanline at a time, likeliest first, so that the caller can stop at any point. */
export function* scanPicture(image: GreyImage): Generator<Reading | null> {
  const pyramid = pyramidOf(image)
  for (const region of rankRegions(pyramid).slice(0, MAX_REGIONS)) {
    let isPromising = false
    for (const [index, band] of BANDS.entries()) {
      if (index === TRIAL_BANDS && !isPromising) break
      const reading = readScanline(takeScanline(pyramid, region, band))
      isPromising ||= reading !== null && reading.misfit < PROMISING_MISFIT
      yield reading
    }
  }
}
