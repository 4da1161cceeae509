import { PARITIES } from './symbology'

export interface ValidCode {
  ean13: string
  /** The pattern of each digit, in the scanline's order. */
  choices: number[]
  cost: number
}

const PLACES = 12
const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]

/** A first digit and a direction, which together settle each place's parity. */
interface Frame {
  first: number
  isReversed: boolean
  places: { parity: number; digitCosts: number[] }[]
  /** The least that the digits can cost, from each place on. */
  floors: number[]
}

function framesOf(costs: number[][]): Frame[] {
  const byParity = costs.map((patternCosts) =>
    [0, 1].map((parity) => {
      const digitCosts = patternCosts.slice(10 * parity, 10 * parity + 10)
      return { parity, digitCosts, least: Math.min(...digitCosts) }
    }),
  )
  return [false, true].flatMap((isReversed) =>
    PARITIES.map((parities, first) => {
      const places = (isReversed ? byParity.toReversed() : byParity).map(
        (options, place) => options[Number(parities[place] === '1') ^ Number(isReversed)]!,
      )
      const floors = [0]
      for (const { least } of places.toReversed()) floors.unshift(floors[0]! + least)
      return { first, isReversed, places, floors }
    }),
  )
}

function spell({ first, isReversed, places }: Frame, digits: number[], cost: number): ValidCode {
  const choices = digits.map((digit, place) => digit + 10 * places[place]!.parity)
  return { ean13: first + digits.join(''), choices: isReversed ? choices.reverse() : choices, cost }
}

/**
 * The cheapest and second-cheapest codes whose direction, parities and check digit all agree. The
 * search leaves a branch as soon as it cannot beat the runner-up.
 */
export function bestCodes(costs: number[][]): [ValidCode, ValidCode] {
  let best: ValidCode = { ean13: '', choices: new Array<number>(PLACES).fill(0), cost: Infinity }
  let second = best

  function search(frame: Frame): void {
    const cheapestFirst = frame.places.map(({ digitCosts }) =>
      DIGITS.toSorted((left, right) => digitCosts[left]! - digitCosts[right]!),
    )
    const digits: number[] = []
    function visit(place: number, checksum: number, cost: number): void {
      if (place === PLACES) {
        if (checksum % 10 !== 0) return
        const code = spell(frame, digits, cost)
        second = cost < best.cost ? best : code
        if (cost < best.cost) best = code
        return
      }
      for (const digit of cheapestFirst[place]!) {
        const total = cost + frame.places[place]!.digitCosts[digit]!
        const canWin = total + frame.floors[place + 1]! < second.cost
        if (!canWin) return
        digits[place] = digit
        visit(place + 1, checksum + (place % 2 === 0 ? 3 : 1) * digit, total)
      }
    }
    visit(0, frame.first, 0)
  }

  for (const frame of framesOf(costs).sort((left, right) => left.floors[0]! - right.floors[0]!))
    if (frame.floors[0]! < second.cost) search(frame)
  return [best, second]
}
