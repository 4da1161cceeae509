import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import type { GreyImage } from './grey-image'

// Left to itself, the library fetches its WebAssembly from a CDN.
const wasmFile = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm')
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmFile)).buffer } })

export interface SecondOpinion {
  ean13?: string
  hasOtherKind: boolean
}

const PRODUCT_FORMATS: string[] = ['EAN13', 'UPCA', 'ISBN']

/** What ZXing sees. It sometimes misreads, so its code only ever confirms one of ours. */
export async function askZxing({ width, height, pixels }: GreyImage): Promise<SecondOpinion> {
  const greymap = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels])
  const results = await readBarcodes(greymap, { tryInvert: false, maxNumberOfSymbols: 3 })
  const product = results.find(({ format }) => PRODUCT_FORMATS.includes(format))
  return {
    ean13: product?.text.padStart(13, '0'),
    hasOtherKind: !product && results.some(({ isValid }) => isValid),
  }
}
