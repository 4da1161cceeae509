import { type CurrencyTotal, formatMoney } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Column, Row, Text } from '@/components/ui'
import { space } from '@/theme'
import { GainText } from './GainText'

export function GainAndCost({
  of,
}: {
  of: Pick<CurrencyTotal, 'gain' | 'gainPercent' | 'cost'>
}): ReactNode {
  return (
    <Row wrap style={{ columnGap: space.lg }}>
      <Column>
        <Text variant="label">{of.gain && of.gain.minor < 0 ? 'Loss' : 'Gain'}</Text>
        <GainText of={of} />
      </Column>
      <Column>
        <Text variant="label">Cost</Text>
        <Text variant="figure" color={of.cost ? 'heading' : 'secondary'}>
          {of.cost ? formatMoney(of.cost) : '—'}
        </Text>
      </Column>
    </Row>
  )
}
