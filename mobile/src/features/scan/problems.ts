/** Every way that a scan can fail, each with its own message and next step. */
export const PROBLEMS = {
  'nothing-read': {
    title: 'No barcode found',
    advice: 'Move closer, hold still and avoid glare, or type the digits under the bars.',
  },
  unsupported: {
    title: 'Unsupported code',
    advice: 'Use the box’s 12- or 13-digit barcode, or search for the set.',
  },
  'wrong-check-digit': {
    title: 'That code has a typo',
    advice: 'Its check digit does not match. Compare it with the digits under the bars.',
  },
  'not-in-catalogue': {
    title: 'Set not found',
    advice: 'This barcode is not in the catalogue. Search by the set number on the box.',
  },
  unreachable: {
    title: 'Cannot connect',
    advice: 'Check your connection. Typing and search still find the sets saved on this device.',
  },
  'bad-picture': {
    title: 'Could not use that picture',
    advice: 'Take or choose another one, or type the digits under the bars.',
  },
} as const

export type Problem = keyof typeof PROBLEMS
