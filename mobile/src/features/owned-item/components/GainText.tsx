import { formatSignedMoney, formatSignedPercent, type Money } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Text } from '@/components/ui'
import type { ColorName, TextVariant } from '@/theme'

export function gainColor(gain: Money | null): ColorName {
  if (!gain || gain.minor === 0) return 'secondary'
  return gain.minor > 0 ? 'gain' : 'loss'
}

interface Props {
  of: { gain: Money | null; gainPercent: number | null }
  variant?: TextVariant
}

export function GainText({ of: { gain, gainPercent }, variant = 'figure' }: Props): ReactNode {
  return (
    <Text variant={variant} color={gainColor(gain)}>
      {gain ? `${formatSignedMoney(gain)} ${formatSignedPercent(gainPercent)}` : '—'}
    </Text>
  )
}
