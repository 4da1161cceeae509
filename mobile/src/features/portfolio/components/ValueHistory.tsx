import {
  type CurrencyTotal,
  formatDate,
  formatMoney,
  formatSignedMoney,
  historyOf,
  type HistoryRange,
  SAMPLE_SOURCE,
  type Snapshot,
  splitChange,
  toMinor,
} from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button, type Choice, Chips, Column, LineChart, Row, Skeleton, Text } from '@/components/ui'
import { gainColor } from '@/features/owned-item'
import { usePricingContext } from '@/hooks/usePricingContext'
import { colors, radius, space } from '@/theme'
import { usePortfolioChoices } from '../hooks/usePortfolioChoices'
import { usePortfolioHistory } from '../hooks/usePortfolioHistory'

const CHART_HEIGHT = 96

const RANGES: Choice<HistoryRange>[] = [
  { value: '30d', label: '30 days' },
  { value: '1y', label: '1 year' },
  { value: 'all', label: 'All' },
]

interface Props {
  totals: readonly CurrencyTotal[]
  /** Shares a row with the chart's controls. */
  children: ReactNode
}

/** The value over time, for one of the totals' currencies at a time. */
export function ValueHistory({ totals, children }: Props): ReactNode {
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
        <Column style={styles.notice}>
          <Text variant="detail">The chart could not be loaded.</Text>
          <Button compact kind="link" label="Reload chart" onPress={() => void query.refetch()} />
        </Column>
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
        {children}
      </Row>
    </Column>
  )
}

interface ChartProps {
  history: readonly Snapshot[]
  currency: string
  now: Date
}

function HistoryChart({ history, currency, now }: ChartProps): ReactNode {
  const pointsOf = (figure: 'totalValue' | 'totalCost') =>
    history.flatMap(({ date, [figure]: amount }) =>
      amount === null ? [] : [{ date, minor: toMinor(amount, currency) }],
    )
  const values = pointsOf('totalValue')
  const [first, last] = [values[0], values.at(-1)]
  if (!first || !last || first === last) {
    return (
      <Column style={styles.notice}>
        <Text variant="detail">Chart starts tomorrow</Text>
      </Column>
    )
  }

  const say = ({ date, minor }: typeof first): string =>
    `${formatMoney({ minor, currency })} on ${formatDate(date, now)}`
  const { fromPrices, fromHoldings } = splitChange(history, currency)
  return (
    <>
      <LineChart
        series={[
          { name: 'Value', color: 'accent', points: values },
          { name: 'Cost', color: 'label', dashed: true, points: pointsOf('totalCost') },
        ]}
        currency={currency}
        height={CHART_HEIGHT}
        summary={`Value went from ${say(first)} to ${say(last)}.`}
      />
      <Text variant="detail">
        <Text variant="detail" color={gainColor(fromPrices)}>
          {formatSignedMoney(fromPrices)}
        </Text>
        {' from prices'}
        {fromHoldings.minor !== 0 &&
          `, ${formatSignedMoney(fromHoldings)} from sets ${fromHoldings.minor > 0 ? 'added' : 'removed'}`}
        {history.some(({ isSample }) => isSample) && ` (${SAMPLE_SOURCE.toLowerCase()})`}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
})
