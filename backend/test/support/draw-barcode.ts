import sharp from 'sharp'
import { modulesOf } from '../../src/decoder/symbology'

const WIDTH = 1280
const HEIGHT = 720

export interface Conditions {
  moduleWidth?: number
  degrees?: number
  /** The blur's standard deviation, in modules. */
  blur?: number
  /** How dark the shadow at the right edge is, from 0 to 1. */
  shade?: number
}

/** A 1280x720 JPEG of any row of modules, where 1 is dark. */
export function drawModules(
  modules: string,
  { moduleWidth = 6, degrees = 0, blur = 0, shade = 0 }: Conditions = {},
): Promise<Buffer> {
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ index, 0: run }) =>
      `<rect x="${index - modules.length / 2}" y="-25" width="${run.length}" height="50"/>`,
  )
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="shadow"><stop stop-opacity="0"/><stop offset="1" stop-opacity="${shade}"/></linearGradient>
    <rect width="100%" height="100%" fill="white"/>
    <g transform="translate(${WIDTH / 2} ${HEIGHT / 2}) rotate(${degrees}) scale(${moduleWidth})">${bars.join('')}</g>
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`
  const picture = sharp(Buffer.from(svg))
  return (blur > 0 ? picture.blur(blur * moduleWidth) : picture).jpeg({ quality: 85 }).toBuffer()
}

/** A 1280x720 JPEG of an EAN-13 or UPC-A. */
export function drawBarcode(code: string, conditions?: Conditions): Promise<Buffer> {
  return drawModules(modulesOf(code.padStart(13, '0')), conditions)
}
