import { valueAt } from './grey-image'
import { SCANLINE_SAMPLES } from './scanline'

/** The module widths tried, in scanline samples. */
export const WIDTHS = Array.from({ length: 14 }, (_, step) => 2.15 * 1.08 ** step)
/** At each width, a field is tried at every half module. */
export const STEPS_PER_MODULE = 2
export const STEPS_AT_WIDTH = WIDTHS.map((width) =>
  Math.floor((SCANLINE_SAMPLES * STEPS_PER_MODULE) / width),
)
/** Scores are held at `widthIndex * ROW_LENGTH + step`. */
export const ROW_LENGTH = STEPS_AT_WIDTH[0]!

/** Keeps flat paper from matching a pattern with its noise. */
const NOISE_VARIANCE = 2
/** The steps beyond each end of a scanline that a template can reach. */
export const PADDING = 8 * STEPS_PER_MODULE

/** A scanline resampled for one module width, with running sums that give any window's contrast. */
export class Row {
  private readonly values = new Float64Array(ROW_LENGTH + 2 * PADDING)
  private readonly sums = new Float64Array(this.values.length + 1)
  private readonly squares = new Float64Array(this.values.length + 1)

  load(line: Float64Array, widthIndex: number): void {
    const { values, sums, squares } = this
    const stepLength = WIDTHS[widthIndex]! / STEPS_PER_MODULE
    const end = STEPS_AT_WIDTH[widthIndex]! + 2 * PADDING
    for (let index = 0; index < end; index++) {
      const value = valueAt(line, (index - PADDING + 0.5) * stepLength)
      values[index] = value
      sums[index + 1] = sums[index]! + value
      squares[index + 1] = squares[index]! + value * value
    }
  }

  contrast(first: number, size: number): number {
    const sum = this.sums[first + size]! - this.sums[first]!
    const squares = this.squares[first + size]! - this.squares[first]!
    return Math.sqrt(squares - (sum * sum) / size + NOISE_VARIANCE * size)
  }

  /** The template's product with the row, at each of `count` steps from `first`. */
  slide(template: Float64Array, first: number, count: number, products: Float64Array): void {
    const { values } = this
    // Four steps share each load of a weight, and each value is loaded once for all four.
    for (let step = 0; step < count; step += 4) {
      const at = first + step
      let value0 = values[at]!
      let value1 = values[at + 1]!
      let value2 = values[at + 2]!
      let sum0 = 0
      let sum1 = 0
      let sum2 = 0
      let sum3 = 0
      for (let index = 0; index < template.length; index++) {
        const weight = template[index]!
        const value3 = values[at + index + 3]!
        sum0 += weight * value0
        sum1 += weight * value1
        sum2 += weight * value2
        sum3 += weight * value3
        value0 = value1
        value1 = value2
        value2 = value3
      }
      products[step] = sum0
      products[step + 1] = sum1
      products[step + 2] = sum2
      products[step + 3] = sum3
    }
  }
}
