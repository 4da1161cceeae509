/** A set number as people type it (" #10300 "), in the form that numbers are compared in. */
export function normaliseSetNumber(text: string): string {
  return text.trim().replace(/^#\s*/, '').toLowerCase()
}

/** The number that a set shares with its variants: "6848-2" gives "6848". */
export function bareSetNumber(setNumber: string): string {
  return setNumber.replace(/-\d+$/, '')
}
