import type { Region } from './find-regions'
import { type GreyImage, pyramidOf } from './grey-image'
import { type Candidate, findCandidates, rankRegions } from './rank-regions'
import { readScanline } from './read-scanline'
import { type Band, takeScanline } from './scanline'
import { isCredible, isDecisive, type Reading } from './weigh-readings'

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
/** How many regions are also tried as light bars on a dark ground. */
const INVERTED_REGIONS = 2
/** Glare or a curve can cut a region short, and print beside the bars can stretch it. */
const LENGTH_FACTORS = [1.4, 0.72]
const RESIZED_REGIONS = 2
/** Larger images of the pyramid are searched only if the smaller ones' best region is not enough. */
const GLANCE_PIXELS = 800_000
const WHITE = 255

type Readings<Result = void> = Generator<Reading | null, Result>
type BandReader = (band: Band) => Reading | null

function* readOtherBands(read: BandReader): Readings {
  for (const band of BANDS.slice(1)) yield read(band)
}

/** Reads the middle band, and the others if that one shows promise. Returns whether it did. */
function* probe(read: BandReader): Readings<boolean> {
  const reading = read(BANDS[0]!)
  yield reading
  if (!reading || (reading.misfit >= PROMISING_MISFIT && !isCredible(reading))) return false
  yield* readOtherBands(read)
  return true
}

/** A band that is read twice repeats its flaws, so the second reading must not confirm the first. */
function* decisiveOnly(readings: Iterable<Reading | null>): Readings {
  for (const reading of readings) yield reading && isDecisive(reading) ? reading : null
}

/** Reads one scanline at a time, likeliest first, so that the caller can stop at any point. */
export function* scanPicture(image: GreyImage): Readings {
  const pyramid = pyramidOf(image)
  const readerOf =
    (region: Region): BandReader =>
    (band) =>
      readScanline(takeScanline(pyramid, region, band))
  const invertedReaderOf =
    (region: Region): BandReader =>
    (band) =>
      readScanline(takeScanline(pyramid, region, band).map((value) => WHITE - value))
  const levels = pyramid.map((_, level) => level)
  const isCoarse = (level: number): boolean => pyramid[level]!.pixels.length <= GLANCE_PIXELS
  const search = (level: number): Candidate[] => findCandidates(pyramid, level)

  const doubtful = new Set<Region>()
  const coarse = levels.filter(isCoarse).flatMap(search)
  const [glanced] = rankRegions(coarse)
  if (glanced && !(yield* probe(readerOf(glanced)))) doubtful.add(glanced)

  const fine = levels.filter((level) => !isCoarse(level)).flatMap(search)
  const regions = rankRegions([...coarse, ...fine]).slice(0, MAX_REGIONS)
  for (const region of regions)
    if (region !== glanced && !(yield* probe(readerOf(region)))) doubtful.add(region)

  const unread = regions.filter((region) => doubtful.has(region))
  for (const region of unread.slice(0, INVERTED_REGIONS)) yield* probe(invertedReaderOf(region))
  for (const region of unread.slice(0, SECOND_CHANCES)) yield* readOtherBands(readerOf(region))
  for (const region of regions.slice(0, RESIZED_REGIONS)) {
    for (const factor of LENGTH_FACTORS)
      yield* decisiveOnly(probe(readerOf({ ...region, length: region.length * factor })))
  }
}
