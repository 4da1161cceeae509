export const colors = {
  page: '#000000',
  card: '#0C1220',
  inset: '#101828',
  hairline: 'rgba(255, 255, 255, 0.07)',
  outline: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  /** Behind a catalogue picture, which is shot on white. */
  backdrop: '#FFFFFF',

  accent: '#0EA5E9',
  onAccent: '#000000',
  accentOutline: 'rgba(14, 165, 233, 0.35)',
  accentTint: 'rgba(14, 165, 233, 0.14)',

  heading: '#F1F5F9',
  body: '#CBD5E1',
  secondary: '#94A3B8',
  label: '#7C8CA0',

  gain: '#34D399',
  gainTint: 'rgba(52, 211, 153, 0.12)',
  loss: '#F87171',
  lossTint: 'rgba(248, 113, 113, 0.12)',
  caution: '#FBBF24',
  cautionTint: 'rgba(251, 191, 36, 0.12)',
} as const

export type ColorName = keyof typeof colors
