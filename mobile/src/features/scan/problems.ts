/** Every way that a scan can fail, each with its own message and next steps, the best one first. */
export const PROBLEMS = {
  'nothing-read': {
    title: 'No barcode found',
    advice: 'Move closer, hold still and avoid glare, or type the digits under the bars.',
    steps: ['scan', 'type', 'search'],
  },
  unsupported: {
    title: 'Unsupported code',
    advice: 'Use the box’s 12- or 13-digit barcode, or search for the set.',
    steps: ['scan', 'search', 'type'],
  },
  'wrong-check-digit': {
    title: 'That code has a typo',
    advice: 'Its check digit does not match. Compare it with the digits under the bars.',
    steps: ['type', 'search'],
  },
  'not-in-catalogue': {
    title: 'Set not found',
    advice: 'This barcode is not in the catalogue. Search by the set number on the box.',
    steps: ['search', 'type'],
  },
  unreachable: {
    title: 'Cannot connect',
    advice: 'With no signal, a typed code or a search finds only the sets saved on this device.',
    steps: ['type', 'search', 'scan'],
  },
  'bad-picture': {
    title: 'Could not use that picture',
    advice: 'Take or choose another one, or type the digits under the bars.',
    steps: ['scan', 'type', 'search'],
  },
} as const

export type Problem = keyof typeof PROBLEMS
