import {
  FALLBACK_CURRENCY,
  formatDate,
  formatMoney,
  type MarketCondition,
  type Money,
  type PricePoint,
  SAMPLE_SOURCE,
  toMinor,
  toMoney,
} from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Badge, Button, Card, LineChart, Row, Skeleton, Text } from '@/components/ui'
import { usePriceHistory } from '@/hooks/usePriceHistory'
import { usePricingContext } from '@/hooks/usePricingContext'

const CHART_HEIGHT = 120
const LINES = [
  { condition: 'new', name: 'New', color: 'accent' },
  { condition: 'used', name: 'Used', color: 'body' },
] as const

interface Props {
  setNumber: string
  /** Both conditions are drawn without it. */
  condition?: MarketCondition
  /** Drawn as a level line, when it is in the chart's currency. */
  paid?: Money
}

function HistoryChart({ history, paid }: { history: PricePoint[]; paid?: Money }): ReactNode {
  const { currency: preferred, now } = usePricingContext()
  const currency = history.some((point) => point.currency === preferred)
    ? preferred
    : FALLBACK_CURRENCY
  const prices = history.filter((point) => point.currency === currency)
  const lines = LINES.map(({ condition, ...line }) => ({
    ...line,
    prices: prices.filter((point) => point.condition === condition),
  })).filter((line) => line.prices.length >= 2)
  if (lines.length === 0) return <Text variant="detail">No price history yet</Text>

  const describe = (point?: PricePoint) =>
    point && `${formatMoney(toMoney(point.price, currency))} on ${formatDate(point.date, now)}`
  const summary = lines
    .map(
      (line) =>
        `${line.name} price from ${describe(line.prices[0])} to ${describe(line.prices.at(-1))}.`,
    )
    .join(' ')
  const series = lines.map(({ name, color, prices: points }) => ({
    name,
    color,
    points: points.map(({ date, price }) => ({ date, minor: toMinor(price, currency) })),
  }))
  const paidSeries =
    paid?.currency === currency
      ? [
          {
            name: 'Paid',
            color: 'label' as const,
            dashed: true,
            points: prices.map(({ date }) => ({ date, minor: paid.minor })),
          },
        ]
      : []
  return (
    <LineChart
      series={[...series, ...paidSeries]}
      currency={currency}
      summary={summary}
      height={CHART_HEIGHT}
    />
  )
}

export function PriceHistoryCard({ setNumber, condition, paid }: Props): ReactNode {
  const { data, error, refetch } = usePriceHistory(setNumber)
  const history = data?.filter((point) => !condition || point.condition === condition)
  return (
    <Card>
      <Row spread wrap>
        <Text variant="label">Price history</Text>
        {history?.some((point) => point.source === SAMPLE_SOURCE) && (
          <Badge label={SAMPLE_SOURCE} />
        )}
      </Row>
      {history ? (
        <HistoryChart history={history} paid={paid} />
      ) : error ? (
        <Row spread wrap>
          <Text variant="detail">The history could not be loaded.</Text>
          <Button kind="link" compact label="Reload history" onPress={() => void refetch()} />
        </Row>
      ) : (
        <Skeleton heights={[CHART_HEIGHT]} />
      )}
    </Card>
  )
}
