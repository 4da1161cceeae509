import type { Reading } from './read-scanline'

const MAX_MISFIT = 0.3
const MAX_WORST_MISFIT = 0.9
const MAX_STRAIN = 1.5
const MIN_MARGIN = 0.5
/** One scanline is enough only when it is this clear. */
const DECISIVE = { margin: 8, misfit: 0.12 }
const MIN_JOINT_MARGIN = 5
const MIN_LEAD_OVER_RIVALS = 3

export function isCredible({ margin, strain, misfit, worstMisfit }: Reading): boolean {
  return (
    margin >= MIN_MARGIN &&
    strain <= Math.min(MAX_STRAIN, margin) &&
    misfit <= MAX_MISFIT &&
    worstMisfit <= MAX_WORST_MISFIT
  )
}

const supportOf = (readings: Reading[]): number =>
  readings.reduce((sum, { margin }) => sum + margin, 0)

/** The code that the readings of one picture prove, if any. A miss is better than a wrong code. */
export function provenCode(readings: Reading[], secondOpinion?: string): string | null {
  const credible = readings.filter(isCredible)
  for (const { ean13 } of credible) {
    const agreeing = credible.filter((reading) => reading.ean13 === ean13)
    const support = supportOf(agreeing)
    if (support < MIN_LEAD_OVER_RIVALS * (supportOf(credible) - support)) continue
    const isDecisive = agreeing.some(
      ({ margin, misfit, strain }) =>
        margin >= DECISIVE.margin && misfit <= DECISIVE.misfit && strain < 0.01,
    )
    const isRepeated = agreeing.length >= 2 && support >= MIN_JOINT_MARGIN
    if (isDecisive || isRepeated || ean13 === secondOpinion) return ean13
  }
  return null
}
