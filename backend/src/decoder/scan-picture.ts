import type { Region } from './find-regions'
import { type GreyImage, pyramidOf } from './grey-image'
import { rankRegions } from './rank-regions'
import { type Reading, readScanline } from './read-scanline'
import { type Band, takeScanline } from './scanline'
import { isCredible } from './weigh-readings'

const MAX_REGIONS = 7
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
/** How many regions get every band even though their first showed nothing like a symbol. */
const SECOND_CHANCES = 2
const PROMISING_MISFIT = 0.17

/** Reads one scanline at a time, likeliest first, so that the caller can stop at any point. */
export function* scanPicture(image: GreyImage): Generator<Reading | null> {
  const pyramid = pyramidOf(image)
  const read = (region: Region, band: Band): Reading | null =>
    readScanline(takeScanline(pyramid, region, band))
  function* readOtherBands(region: Region): Generator<Reading | null> {
    for (const band of BANDS.slice(1)) yield read(region, band)
  }

  const doubtful: Region[] = []
  for (const region of rankRegions(pyramid).slice(0, MAX_REGIONS)) {
    const reading = read(region, BANDS[0]!)
    yield reading
    if (reading && (reading.misfit < PROMISING_MISFIT || isCredible(reading)))
      yield* readOtherBands(region)
    else doubtful.push(region)
  }
  for (const region of doubtful.slice(0, SECOND_CHANCES)) yield* readOtherBands(region)
}
