import type { GreyImage } from './grey-image'

export const CELL_PIXELS = 8

/**
 * The gradient structure tensor of each cell. Directions are held at twice their angle, so that a
 * bar's two opposite edges add up.
 */
export interface OrientationMap {
  columns: number
  rows: number
  cosine: Float32Array
  sine: Float32Array
  /** The gradient energy that runs in the cell's main direction, or 0 where none stands out. */
  strength: Float32Array
}

const MIN_COHERENCE = 0.6
const MIN_STRENGTH = 750
/** A quarter of the pixels is enough: two a row, staggered so that no bars can slip between them. */
const SAMPLED_PIXELS = [1, 3, 0, 2, 1, 3, 0, 2].flatMap((x, y) => [
  { x, y },
  { x: x + CELL_PIXELS / 2, y },
])

export function mapOrientations({ width, height, pixels }: GreyImage): OrientationMap {
  const columns = Math.max(0, Math.floor((width - 2) / CELL_PIXELS))
  const rows = Math.max(0, Math.floor((height - 2) / CELL_PIXELS))
  const cosine = new Float32Array(columns * rows)
  const sine = new Float32Array(columns * rows)
  const strength = new Float32Array(columns * rows)
  const offsets = Int32Array.from(SAMPLED_PIXELS, ({ x, y }) => y * width + x)

  for (let cell = 0; cell < strength.length; cell++) {
    const corner = (Math.floor(cell / columns) * width + (cell % columns)) * CELL_PIXELS + width + 1
    let xx = 0
    let yy = 0
    let xy = 0
    for (let sample = 0; sample < offsets.length; sample++) {
      const at = corner + offsets[sample]!
      const falling = pixels[at + width + 1]! - pixels[at - width - 1]!
      const rising = pixels[at - width + 1]! - pixels[at + width - 1]!
      const dx = (3 * (pixels[at + 1]! - pixels[at - 1]!) + falling + rising) >> 2
      const dy = (3 * (pixels[at + width]! - pixels[at - width]!) + falling - rising) >> 2
      xx += dx * dx
      yy += dy * dy
      xy += dx * dy
    }
    const directed = Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)
    if (directed < MIN_STRENGTH || directed < MIN_COHERENCE * (xx + yy)) continue
    cosine[cell] = (xx - yy) / directed
    sine[cell] = (2 * xy) / directed
    strength[cell] = directed
  }
  return { columns, rows, cosine, sine, strength }
}
