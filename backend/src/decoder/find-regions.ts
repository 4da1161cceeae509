import type { GreyImage } from './grey-image'
import { combine, multiply, solveLeastSquares } from './least-squares'
import { CELL_PIXELS, mapOrientations, type OrientationMap } from './orientation-map'

/** A turned rectangle of parallel edges, in pixels of the pyramid's first image. */
export interface Region {
  x: number
  y: number
  /** The direction across the bars, in radians. */
  angle: number
  length: number
  height: number
  /** The middle line strays along the bars by `slope * d + bow * d²`, at a distance d from x and y. */
  slope: number
  bow: number
}

const MAX_CELLS = 2 ** 20
const MIN_CELLS = 12
const MIN_LENGTH_CELLS = 7
const MIN_ALIGNMENT = Math.cos((2 * 14 * Math.PI) / 180)
const MIN_SHARE_OF_STRENGTH = 0.08
const REGIONS_PER_LEVEL = 10
/** The shares of a patch's cells that its region leaves out at each end. */
const STRAYS = { across: 0.02, along: 0.04 }
/** A middle line is bent only if that brings the region's height down to this share. */
const BENT_HEIGHT_SHARE = 0.8
/** Where a cell's middle lies, allowing for the map's border of one pixel. */
const CELL_MIDDLE = 0.6

interface Patch {
  cells: number[]
  angle: number
  weight: number
}

function growPatch(map: OrientationMap, seed: number, isTaken: Uint8Array): Patch {
  const { columns, rows, cosine, sine, strength } = map
  const cells = [seed]
  let cosines = cosine[seed]!
  let sines = sine[seed]!
  let total = strength[seed]!
  let weight = 0
  isTaken[seed] = 1
  for (const cell of cells) {
    weight += Math.sqrt(strength[cell]!)
    const column = cell % columns
    const row = (cell - column) / columns
    const alignment = MIN_ALIGNMENT * Math.sqrt(cosines * cosines + sines * sines)
    const weakest = (MIN_SHARE_OF_STRENGTH * total) / cells.length
    for (let y = Math.max(0, row - 1); y <= Math.min(rows - 1, row + 1); y++) {
      for (let x = Math.max(0, column - 1); x <= Math.min(columns - 1, column + 1); x++) {
        const next = y * columns + x
        if (isTaken[next] || strength[next]! < weakest) continue
        if (cosine[next]! * cosines + sine[next]! * sines < alignment) continue
        isTaken[next] = 1
        cells.push(next)
        cosines += cosine[next]!
        sines += sine[next]!
        total += strength[next]!
      }
    }
  }
  return { cells, angle: Math.atan2(sines, cosines) / 2, weight }
}

/** The middle and size of a spread of values, leaving out a share of strays at each end. */
function extentOf(values: Float64Array, strays: number): { middle: number; size: number } {
  const sorted = values.toSorted()
  const skipped = Math.floor(sorted.length * strays)
  const low = sorted[skipped]!
  const high = sorted[sorted.length - 1 - skipped]!
  return { middle: (low + high) / 2, size: high - low + 1 }
}

interface MiddleLine {
  middle: number
  size: number
  slope: number
  bow: number
}

/** Short bars on a bottle, or seen from the side, form a strip that a straight line would leave. */
function middleLineOf(distances: Float64Array, along: Float64Array): MiddleLine {
  const straight = extentOf(along, STRAYS.along)
  const curves = [distances, multiply(distances, distances)]
  const [slope = 0, bow = 0] = solveLeastSquares([...curves, along.map(() => 1)], along)
  const bent = extentOf(combine([along, ...curves], [1, -slope, -bow]), STRAYS.along)
  return bent.size < BENT_HEIGHT_SHARE * straight.size
    ? { ...bent, slope, bow }
    : { ...straight, slope: 0, bow: 0 }
}

function enclose({ cells, angle }: Patch, columns: number, cellSize: number): Region {
  const cos = Math.cos(angle)
  const sin = Math.sin(angle)
  const project = (xShare: number, yShare: number): Float64Array =>
    new Float64Array(
      cells.map((cell) => (cell % columns) * xShare + Math.floor(cell / columns) * yShare),
    )
  const positions = project(cos, sin)
  const across = extentOf(positions, STRAYS.across)
  const distances = positions.map((position) => position - across.middle)
  const along = middleLineOf(distances, project(-sin, cos))
  return {
    x: (across.middle * cos - along.middle * sin + CELL_MIDDLE) * cellSize,
    y: (across.middle * sin + along.middle * cos + CELL_MIDDLE) * cellSize,
    angle,
    length: across.size * cellSize,
    height: along.size * cellSize,
    slope: along.slope,
    bow: along.bow / cellSize,
  }
}

/** The cells that have a direction, strongest first. */
function seedsOf({ strength }: OrientationMap): Float64Array {
  // Strength and cell share one number, since a sort with no comparator is several times faster.
  const keys: number[] = []
  for (let cell = 0; cell < strength.length; cell++)
    if (strength[cell]! > 0) keys.push(Math.round(strength[cell]!) * MAX_CELLS + cell)
  return new Float64Array(keys).sort().reverse()
}

/** Patches of strong, parallel edges in one of a pyramid's images. */
export function findRegions(image: GreyImage, level: number): Region[] {
  const map = mapOrientations(image)
  const isTaken = new Uint8Array(map.strength.length)
  const patches: Patch[] = []
  for (const key of seedsOf(map)) {
    const seed = key & (MAX_CELLS - 1)
    if (isTaken[seed]) continue
    const patch = growPatch(map, seed, isTaken)
    if (patch.cells.length >= MIN_CELLS) patches.push(patch)
  }

  const cellSize = CELL_PIXELS * 2 ** level
  const regions: Region[] = []
  for (const patch of patches.sort((left, right) => right.weight - left.weight)) {
    const region = enclose(patch, map.columns, cellSize)
    if (region.length >= MIN_LENGTH_CELLS * cellSize) regions.push(region)
    if (regions.length === REGIONS_PER_LEVEL) break
  }
  return regions
}
