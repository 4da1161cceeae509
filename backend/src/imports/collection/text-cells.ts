// A spreadsheet runs a cell that starts like this as a formula, and readers trim leading space.
// Apostrophes are counted in, so that the one added here can be told from the writer's own.
const NEEDS_GUARD = /^'*[=+\-@\s＝＋－＠]/
// A spreadsheet would turn 0011 into 11, 1e3 into 1000, and 6848-1 or 10-2 into a date.
const LOOKS_LIKE_A_FIGURE =
  /^([\d.]+(e\d+)?|(19\d\d|[2-9]\d{3})-(0?[1-9]|1[0-2])|\d\d?-\d+|\d{1,4}-\d\d?-\d{1,4})$/i

/** Keeps text from being run or trimmed, with the apostrophe that spreadsheets use for that. */
export function guardText(text: string): string {
  return NEEDS_GUARD.test(text) ? `'${text}` : text
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell
}

export function guardSetNumber(setNumber: string): string {
  return LOOKS_LIKE_A_FIGURE.test(setNumber) ? `'${setNumber}` : guardText(setNumber)
}

/** Takes off our guard, and the ="..." that other programs use. */
export function unguardSetNumber(cell: string): string {
  return cell.replace(/^'|^="(.*)"$/, '$1')
}
