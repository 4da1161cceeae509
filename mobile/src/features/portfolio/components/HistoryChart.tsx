import {
  formatDate,
  formatMoney,
  formatSignedMoney,
  type Snapshot,
  splitChange,
  toMinor,
} from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column, LineChart, Text } from '@/components/ui'
import { gainColor } from '@/features/owned-item'
import { colors, radius, space } from '@/theme'

export const CHART_HEIGHT = 104

interface Props {
  history: readonly Snapshot[]
  currency: string
  now: Date
}

/** Value and cost by day, and where the change came from. */
export function HistoryChart({ history, currency, now }: Props): ReactNode {
  const pointsOf = (figure: 'totalValue' | 'totalCost') =>
    history.flatMap(({ date, [figure]: amount }) =>
      amount === null ? [] : [{ date, minor: toMinor(amount, currency) }],
    )
  const values = pointsOf('totalValue')
  const [first, last] = [values[0], values.at(-1)]
  if (!first || !last || first === last) return <ChartNotice text="Chart starts tomorrow" />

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
      </Text>
    </>
  )
}

/** Stands where the chart would. */
export function ChartNotice({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <Column style={styles.notice}>
      <Text variant="detail">{text}</Text>
      {children}
    </Column>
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
