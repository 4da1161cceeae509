import { PARITIES } from './symbology'

export interface ValidCode {
  ean13: string
  /** The pattern of each digit, in the scanline's order. */
  choices: number[]
  cost: number
}

interface Path {
  cost: number
  choice: number
  previous: Path | null
}

/** The two cheapest ways to a right check digit, for one first digit and direction. */
function cheapestPaths(costs: number[][], first: number, isReversed: boolean): Path[] {
  const noPaths = (): Path[][] => Array.from({ length: 10 }, () => [])
  let byChecksum = noPaths()
  byChecksum[first]!.push({ cost: 0, choice: first, previous: null })

  for (let place = 0; place < 12; place++) {
    const parity = Number(PARITIES[first]![place] ?? 0) ^ Number(isReversed)
    const patternCosts = costs[isReversed ? 11 - place : place]!
    const weight = place % 2 === 0 ? 3 : 1
    const next = noPaths()
    byChecksum.forEach((paths, checksum) => {
      for (const previous of paths) {
        for (let digit = 0; digit < 10; digit++) {
          const choice = digit + 10 * parity
          const cost = previous.cost + patternCosts[choice]!
          const kept = next[(checksum + weight * digit) % 10]!
          if (kept.length === 2 && cost >= kept[1]!.cost) continue
          const path = { cost, choice, previous }
          if (kept.length > 0 && cost < kept[0]!.cost) {
            kept[1] = kept[0]!
            kept[0] = path
          } else kept[Math.min(1, kept.length)] = path
        }
      }
    })
    byChecksum = next
  }
  return byChecksum[0]!
}

function spell(end: Path, isReversed: boolean): ValidCode {
  const steps: number[] = []
  for (let path: Path | null = end; path; path = path.previous) steps.unshift(path.choice)
  const choices = steps.slice(1)
  return {
    ean13: steps.map((choice) => choice % 10).join(''),
    choices: isReversed ? choices.reverse() : choices,
    cost: end.cost,
  }
}

/** The cheapest and second-cheapest codes whose direction, parities and check digit all agree. */
export function bestCodes(costs: number[][]): [ValidCode, ValidCode] {
  const [best, second] = [false, true]
    .flatMap((isReversed) =>
      PARITIES.flatMap((_, first) =>
        cheapestPaths(costs, first, isReversed).map((path) => ({ path, isReversed })),
      ),
    )
    .sort((left, right) => left.path.cost - right.path.cost)
  return [spell(best!.path, best!.isReversed), spell(second!.path, second!.isReversed)]
}
