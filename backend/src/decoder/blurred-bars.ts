import { zeros } from './zeros'

/** How printing and the lens change the bars. Both figures are in modules. */
export interface Optics {
  /** The standard deviation of a Gaussian blur. */
  blur: number
  /** How far each edge of a bar has grown outwards. */
  spread: number
}

/** A close match for the normal distribution's cumulative curve. */
function edgeProfile(deviations: number): number {
  return 1 / (1 + Math.exp(-deviations * (1.5976 + 0.070566 * deviations * deviations)))
}

const REACH_MODULES = 4

/** Makes a function that draws modules as darkness from 0 to 1. Beyond its ends a row is light. */
export function barPainter(
  { blur, spread }: Optics,
  samplesPerModule: number,
): (modules: string) => Float64Array {
  const reach = REACH_MODULES * samplesPerModule
  // What a blurred edge adds to a sharp one.
  const softening = (shift: number): Float64Array => {
    const values = zeros(2 * reach)
    for (let index = 0; index < values.length; index++) {
      const distance = (index - reach + 0.5) / samplesPerModule
      values[index] = edgeProfile((distance + shift) / blur) - (distance > 0 ? 1 : 0)
    }
    return values
  }
  const intoBar = softening(spread)
  const outOfBar = softening(-spread)

  return (modules) => {
    const darkness = zeros(modules.length * samplesPerModule)
    let wasDark = false
    for (let module = 0; module <= modules.length; module++) {
      const isDark = modules[module] === '1'
      const edge = module * samplesPerModule
      if (isDark) for (let at = edge; at < edge + samplesPerModule; at++) darkness[at]! += 1
      if (isDark === wasDark) continue
      const profile = isDark ? intoBar : outOfBar
      const sign = isDark ? 1 : -1
      const end = Math.min(darkness.length, edge + reach)
      for (let at = Math.max(0, edge - reach); at < end; at++)
        darkness[at]! += sign * profile[at - edge + reach]!
      wasDark = isDark
    }
    return darkness
  }
}
