export const space = { xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 32 } as const

export const radius = { badge: 6, control: 10, card: 14, pill: 999 } as const

export const size = {
  touchTarget: 44,
  input: 48,
  button: 52,
  /** The app's width in a desktop window. */
  column: 520,
} as const
