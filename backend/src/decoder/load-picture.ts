import sharp from 'sharp'
import type { GreyImage } from './grey-image'

// Each picture is seen once, so a cache would only hold on to memory.
sharp.cache(false)

/** EXIF orientation is not applied: every later step reads turned and mirrored bars alike. */
export async function loadPicture(bytes: Uint8Array, longestSide: number): Promise<GreyImage> {
  // Applying a colour profile is slow, and bars do not need it.
  const { data, info } = await sharp(bytes, { failOn: 'error', ignoreIcc: true })
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .flatten({ background: 'white' })
    // Green stands in for brightness, and is several times faster to get.
    .extractChannel(1)
    .raw()
    .toBuffer({ resolveWithObject: true })
  return {
    width: info.width,
    height: info.height,
    pixels: new Uint8Array(data.buffer, data.byteOffset, data.length),
  }
}
