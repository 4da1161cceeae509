export type DecimalMark = '.' | ','

export type TypedAmount =
  /** `decimal` is plain ("1234.56"); `mark` is the decimal mark that the text proves, if any. */
  | { kind: 'amount'; decimal: string; mark: DecimalMark | null; unit: string | null }
  /** "1,234" with nothing to settle it. */
  | { kind: 'ambiguous' }
  | { kind: 'invalid' }

const UNIT = String.raw`[A-Z]{0,2}[$€£¥₩₹]|[A-Z]{3}|kr\.?|zł|Kč`
const AMOUNT = new RegExp(String.raw`^(${UNIT})?\s*([\d.,](?:[\d.,'’\s]*[\d.,])?)\s*(${UNIT})?$`)
const ONE_MARK_THEN_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/

const FORMS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d*))?$/,
}

function readWithMark(figure: string, mark: DecimalMark): string | null {
  const match = FORMS[mark].exec(figure)
  if (!match) return null
  const whole = match[1]?.replace(/\D/g, '') || '0'
  return match[2] ? `${whole}.${match[2]}` : whole
}

/**
 * Reads an amount as people type it, with either decimal mark and an optional currency sign.
 * `usualMark` (from the device's locale or a file's other rows) settles only "1,234" and "1.234".
 */
export function readTypedAmount(text: string, usualMark?: DecimalMark): TypedAmount {
  const [, unitBefore, figure, unitAfter] = AMOUNT.exec(text.trim()) ?? []
  if (figure === undefined || !/\d/.test(figure)) return { kind: 'invalid' }
  const unit = unitBefore ?? unitAfter ?? null

  const readings = { '.': readWithMark(figure, '.'), ',': readWithMark(figure, ',') }
  if (ONE_MARK_THEN_THREE_DIGITS.test(figure)) {
    const decimal = usualMark && readings[usualMark]
    return decimal ? { kind: 'amount', decimal, mark: null, unit } : { kind: 'ambiguous' }
  }

  const decimal = readings['.'] ?? readings[',']
  if (decimal === null) return { kind: 'invalid' }
  const mark = readings['.'] === null ? ',' : readings[','] === null ? '.' : null
  return { kind: 'amount', decimal, mark, unit }
}
