/** The valid code that fits a scanline best, and how far it can be trusted. */
export interface Reading {
  ean13: string
  /** How much worse the next valid code fits, in units of one digit's leftover error. */
  margin: number
  /** How much better the digits would fit if they need not form a valid code, in the same units. */
  strain: number
  /** The mean squared error, as a share of the bars' variance. */
  misfit: number
  /** The same for the worst stretch, which shows a covered digit or a missing guard. */
  worstMisfit: number
  /** The fitted blur, in modules. */
  blur: number
}

const MIN_MARGIN = 1
const MAX_STRAIN = 1
const MAX_WORST_MISFIT = 0.9
/** Under heavy blur some wrong code always fits loosely, so the fit must be closer. */
const MISFIT_LIMITS = { sharp: { blur: 0.7, misfit: 0.3 }, blurred: { blur: 1.15, misfit: 0.05 } }
/** One scanline is enough only when it is this clear. */
const DECISIVE = { margin: 20, misfit: 0.12, strain: 0.01 }
const MIN_JOINT_MARGIN = 12
const MIN_LEAD_OVER_RIVALS = 3

function maxMisfitAt(blur: number): number {
  const { sharp, blurred } = MISFIT_LIMITS
  const share = Math.min(1, Math.max(0, (blur - sharp.blur) / (blurred.blur - sharp.blur)))
  return sharp.misfit + share * (blurred.misfit - sharp.misfit)
}

export function isCredible({ margin, strain, misfit, worstMisfit, blur }: Reading): boolean {
  return (
    margin >= MIN_MARGIN &&
    strain <= MAX_STRAIN &&
    misfit <= maxMisfitAt(blur) &&
    worstMisfit <= MAX_WORST_MISFIT
  )
}

export function isDecisive({ margin, misfit, strain }: Reading): boolean {
  return margin >= DECISIVE.margin && misfit <= DECISIVE.misfit && strain <= DECISIVE.strain
}

const supportOf = (readings: Reading[]): number =>
  readings.reduce((sum, { margin }) => sum + margin, 0)

/** The code that the readings of one picture prove, if any. A miss is better than a wrong code. */
export function provenCode(readings: Reading[], secondOpinion?: string): string | null {
  const isConfirmed = ({ ean13, margin }: Reading): boolean =>
    ean13 === secondOpinion && margin >= MIN_MARGIN
  const credible = readings.filter((reading) => isCredible(reading) || isConfirmed(reading))
  for (const { ean13 } of credible) {
    const agreeing = credible.filter((reading) => reading.ean13 === ean13)
    const support = supportOf(agreeing)
    if (support < MIN_LEAD_OVER_RIVALS * (supportOf(credible) - support)) continue
    const isRepeated = agreeing.length >= 2 && support >= MIN_JOINT_MARGIN
    if (isRepeated || agreeing.some(isDecisive) || ean13 === secondOpinion) return ean13
  }
  return null
}
