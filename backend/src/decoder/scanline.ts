import type { Region } from './find-regions'
import { brightnessAt, type GreyImage } from './grey-image'
import { solveLeastSquares } from './least-squares'
import { zeros } from './zeros'

export const SCANLINE_SAMPLES = 560
/** A scanline overshoots its region, to take in the quiet zones and any bars that were missed. */
export const SCANLINE_REACH = 1.45

const BAND_ROWS = 7
const SLANT_PASSES = 2
const SLANT_STRIDE = 5

/** A strip across the bars. Both figures are shares of the region's height. */
export interface Band {
  offset: number
  thickness: number
}

/** The mean brightness along the bars of a band, following their shear and perspective. */
export function takeScanline(pyramid: GreyImage[], region: Region, band: Band): Float64Array {
  const pixelsPerSample = (region.length * SCANLINE_REACH) / SCANLINE_SAMPLES
  const level = Math.min(pyramid.length - 1, Math.max(0, Math.floor(Math.log2(pixelsPerSample))))
  const image = pyramid[level]!
  const scale = 2 ** -level
  const cos = Math.cos(region.angle)
  const sin = Math.sin(region.angle)
  const offset = band.offset * region.height
  const centreX = (region.x - offset * sin) * scale
  const centreY = (region.y + offset * cos) * scale
  const step = pixelsPerSample * scale
  const rowStep = (Math.min(band.thickness * region.height, region.length / 5) * scale) / BAND_ROWS
  const middle = SCANLINE_SAMPLES / 2
  const outerRow = (BAND_ROWS - 1) / 2
  const slope = region.slope
  const bow = region.bow / scale
  let shear = 0
  let fan = 0

  function sample(index: number, fromMiddleLine: number): number {
    const distance = (index - middle) * step
    const along = fromMiddleLine + distance * (slope + bow * distance)
    const across = distance + along * (shear + fan * (index / middle - 1))
    return brightnessAt(
      image,
      centreX + across * cos - along * sin,
      centreY + across * sin + along * cos,
    )
  }

  // Brightness should not change along a bar. Where it does, the bar leans further than assumed.
  const margin = Math.round(middle * (1 - 1 / SCANLINE_REACH))
  const count = Math.floor((SCANLINE_SAMPLES - 2 * margin) / SLANT_STRIDE)
  const reach = Math.max(1.5, 2 * step)
  for (let pass = 0; pass < SLANT_PASSES; pass++) {
    const byShear = zeros(count * 3)
    const byFan = zeros(count * 3)
    const drift = zeros(count * 3)
    for (let point = 0; point < drift.length; point++) {
      const index = margin + Math.floor((point * SLANT_STRIDE) / 3)
      const along = ((point % 3) - 1) * 2 * rowStep
      byShear[point] = (sample(index + 0.5, along) - sample(index - 0.5, along)) / step
      byFan[point] = byShear[point]! * (index / middle - 1)
      drift[point] = (sample(index, along - reach) - sample(index, along + reach)) / (2 * reach)
    }
    const change = solveLeastSquares([byShear, byFan], drift)
    shear += change[0]!
    fan += change[1]!
  }

  const line = zeros(SCANLINE_SAMPLES)
  for (let index = 0; index < line.length; index++) {
    let sum = 0
    for (let row = -outerRow; row <= outerRow; row++) sum += sample(index, row * rowStep)
    line[index] = sum / BAND_ROWS
  }
  return line
}
