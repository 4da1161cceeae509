export interface GreyImage {
  width: number
  height: number
  pixels: Uint8Array
}

const SMALLEST_SIDE = 120

function halve({ width: sourceWidth, height: sourceHeight, pixels: source }: GreyImage): GreyImage {
  const width = sourceWidth >> 1
  const height = sourceHeight >> 1
  const pixels = new Uint8Array(width * height)
  for (let y = 0; y < height; y++) {
    for (let x = 0, top = 2 * y * sourceWidth; x < width; x++, top += 2) {
      const bottom = top + sourceWidth
      pixels[y * width + x] =
        (source[top]! + source[top + 1]! + source[bottom]! + source[bottom + 1]! + 2) >> 2
    }
  }
  return { width, height, pixels }
}

/** The image, then copies of half the size each. */
export function pyramidOf(image: GreyImage): GreyImage[] {
  const isLast =
    Math.max(image.width, image.height) < 2 * SMALLEST_SIDE ||
    Math.min(image.width, image.height) < 32
  return isLast ? [image] : [image, ...pyramidOf(halve(image))]
}

/** The brightness between pixels. The border continues outside the image. */
export function brightnessAt({ width, height, pixels }: GreyImage, x: number, y: number): number {
  const column = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x
  const row = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y
  const right = column - (column | 0)
  const down = row - (row | 0)
  const at = (row | 0) * width + (column | 0)
  const top = pixels[at]! * (1 - right) + pixels[at + 1]! * right
  const bottom = pixels[at + width]! * (1 - right) + pixels[at + width + 1]! * right
  return top + (bottom - top) * down
}

/** The value between a line's samples. The ends continue outside the line. */
export function valueAt(line: Float64Array, position: number): number {
  const last = line.length - 1.001
  const inside = position > 0 ? (position < last ? position : last) : 0
  const index = inside | 0
  return line[index]! + (line[index + 1]! - line[index]!) * (inside - index)
}
