import { findRegions, type Region } from './find-regions'
import type { GreyImage } from './grey-image'
import { SCANLINE_REACH, takeScanline } from './scanline'

/** A symbol has 60 edges. Blur merges some of them. */
const EDGES = { least: 14, usualFrom: 40, usualTo: 70 }
const MIN_SWING_SHARE = 0.1

/** Even stripes, such as a grille, have almost none. */
const USUAL_UNEVENNESS = 0.2

interface Swing {
  size: number
  end: number
}

function rangeOf(line: Float64Array): number {
  let darkest = Infinity
  let lightest = -Infinity
  for (let index = 0; index < line.length; index++) {
    if (line[index]! < darkest) darkest = line[index]!
    if (line[index]! > lightest) lightest = line[index]!
  }
  return lightest - darkest
}

/** The rises and falls that stand out from the noise. */
function swingsOf(line: Float64Array): Swing[] {
  const threshold = Math.max(3, MIN_SWING_SHARE * rangeOf(line))
  const swings: Swing[] = []
  let turn = line[0]!
  let extreme = turn
  let direction = 1
  for (let end = 0; end < line.length; end++) {
    const value = line[end]!
    if ((value - extreme) * direction > 0) extreme = value
    else if ((extreme - value) * direction > threshold) {
      swings.push({ size: Math.abs(extreme - turn), end })
      turn = extreme
      extreme = value
      direction = -direction
    }
  }
  return swings
}

/** The median change in spacing from one bar to the next, as a log ratio. */
function unevennessOf(swings: Swing[]): number {
  const spacings = swings.slice(2).map(({ end }, index) => end - swings[index]!.end)
  const changes = spacings
    .slice(2)
    .map((spacing, index) => Math.abs(Math.log(spacing / spacings[index]!)))
  return changes.sort((left, right) => left - right)[changes.length >> 1]!
}

/** High for about 30 uneven bars that stay distinct when averaged over a thick band, as text does not. */
function likenessToBarcode(pyramid: GreyImage[], region: Region): number {
  const line = takeScanline(pyramid, region, { offset: 0, thickness: 0.5 })
  const margin = Math.round((line.length * (1 - 1.1 / SCANLINE_REACH)) / 2)
  const swings = swingsOf(line.subarray(margin, -margin))
  if (swings.length < EDGES.least) return 0
  const meanSwing = swings.reduce((sum, { size }) => sum + size, 0) / swings.length
  const countFit = Math.min(1, swings.length / EDGES.usualFrom, EDGES.usualTo / swings.length)
  const spacingFit = Math.min(1, unevennessOf(swings) / USUAL_UNEVENNESS)
  return (
    Math.sqrt(meanSwing) *
    (countFit * spacingFit) ** 2 *
    Math.min(0.4, region.height / region.length) ** 0.3
  )
}

function isSamePlace(first: Region, second: Region): boolean {
  return (
    Math.hypot(first.x - second.x, first.y - second.y) < 0.06 * first.length &&
    Math.abs(Math.log(first.length / second.length)) < 0.12 &&
    Math.abs(Math.sin(first.angle - second.angle)) < 0.1
  )
}

export interface Candidate {
  region: Region
  likeness: number
}

/** The places in one of a pyramid's images that may hold a barcode. */
export function findCandidates(pyramid: GreyImage[], level: number): Candidate[] {
  return findRegions(pyramid[level]!, level)
    .map((region) => ({ region, likeness: likenessToBarcode(pyramid, region) }))
    .filter(({ likeness }) => likeness > 0)
}

/** Each place once, likeliest first. */
export function rankRegions(candidates: Candidate[]): Region[] {
  return candidates
    .toSorted((left, right) => right.likeness - left.likeness)
    .map(({ region }) => region)
    .filter((region, rank, all) => !all.slice(0, rank).some((other) => isSamePlace(other, region)))
}
