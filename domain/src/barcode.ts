export type BarcodeFormat = 'EAN-13' | 'UPC-A'

export type BarcodeReading =
  /** `ean13` is the form that codes are stored and compared in. */
  { kind: 'valid'; ean13: string } | { kind: 'wrong-check-digit' } | { kind: 'unsupported' }

/** The check digit for the digits that come before it. */
export function checkDigit(digits: string): number {
  let sum = 0
  for (let fromRight = 0; fromRight < digits.length; fromRight++) {
    sum += Number(digits[digits.length - 1 - fromRight]) * (fromRight % 2 === 0 ? 3 : 1)
  }
  return (10 - (sum % 10)) % 10
}

/** Reads an EAN-13 or UPC-A, which may be typed with spaces and hyphens. */
export function readBarcode(text: string): BarcodeReading {
  const digits = text.replace(/[\s-]/g, '')
  if (!/^\d{12,13}$/.test(digits)) return { kind: 'unsupported' }
  if (checkDigit(digits.slice(0, -1)) !== Number(digits.slice(-1))) {
    return { kind: 'wrong-check-digit' }
  }
  return { kind: 'valid', ean13: digits.padStart(13, '0') }
}

/** A code as its box prints it: an EAN-13 with a leading 0 is a 12-digit UPC-A. */
export function printedBarcode(ean13: string): { code: string; format: BarcodeFormat } {
  return ean13.startsWith('0')
    ? { code: ean13.slice(1), format: 'UPC-A' }
    : { code: ean13, format: 'EAN-13' }
}
