import type { ReactNode } from 'react'
import { Text } from '@/components/ui'
import { textStyles } from '@/theme'

/** As many as fit a card on a 320-point screen at full size. */
const FITTING_CHARACTERS = 12

/** An amount that shrinks to stay whole. Browsers ignore `adjustsFontSizeToFit`, so length counts too. */
export function HeadlineFigure({ children }: { children: string }): ReactNode {
  const fontSize =
    textStyles.figureHero.fontSize * Math.min(1, FITTING_CHARACTERS / children.length)
  return (
    <Text variant="figureHero" numberOfLines={1} adjustsFontSizeToFit style={{ fontSize }}>
      {children}
    </Text>
  )
}
