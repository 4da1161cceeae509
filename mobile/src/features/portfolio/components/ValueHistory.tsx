import {
  type CurrencyTotal,
  historyOf,
  type HistoryRange,
  SAMPLE_SOURCE,
} from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { Badge, Button, type Choice, Chips, Column, Row, Skeleton } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { space } from '@/theme'
import { usePortfolioChoices } from '../hooks/usePortfolioChoices'
import { usePortfolioHistory } from '../hooks/usePortfolioHistory'
import { CHART_HEIGHT, ChartNotice, HistoryChart } from './HistoryChart'

const RANGES: Choice<HistoryRange>[] = [
  { value: '30d', label: '30 days' },
  { value: '1y', label: '1 year' },
  { value: 'all', label: 'All' },
]

interface Props {
  totals: readonly CurrencyTotal[]
  /** Whether the card already says that its figures are made up. */
  hasSampleLabel: boolean
  /** Shares a row with the chart's controls. */
  children: ReactNode
}

/** The value over time, for one of the totals' currencies at a time. */
export function ValueHistory({ totals, hasSampleLabel, children }: Props): ReactNode {
  const { now } = usePricingContext()
  const range = usePortfolioChoices((choices) => choices.range)
  const query = usePortfolioHistory(range)
  const [chosenCurrency, setChosenCurrency] = useState<string | null>(null)
  const total = totals.find(({ currency }) => currency === chosenCurrency) ?? totals[0]
  if (!total) return null
  const history = query.data && historyOf(total, query.data, now)

  return (
    <Column gap="sm">
      {history ? (
        <HistoryChart history={history} currency={total.currency} now={now} />
      ) : query.error ? (
        <ChartNotice text="The chart could not be loaded.">
          <Button compact kind="link" label="Reload chart" onPress={() => void query.refetch()} />
        </ChartNotice>
      ) : (
        <Skeleton heights={[CHART_HEIGHT + space.xl]} />
      )}
      <Row spread wrap gap="xs">
        <Chips
          label="Chart range"
          choices={RANGES}
          value={range}
          onChange={(chosen) => usePortfolioChoices.setState({ range: chosen })}
        />
        {totals.length > 1 && (
          <Chips
            label="Chart currency"
            choices={totals.map(({ currency }) => ({ value: currency, label: currency }))}
            value={total.currency}
            onChange={setChosenCurrency}
          />
        )}
        {!hasSampleLabel && history?.some(({ isSample }) => isSample) && (
          <Badge label={SAMPLE_SOURCE} />
        )}
        {children}
      </Row>
    </Column>
  )
}
