import { findPerformers, formatMoney, type ThemeShare, themeShares } from '@set-tracker/domain'
import { router } from 'expo-router'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { memo, type ReactNode, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Card, Column, Row, Text, Touchable } from '@/components/ui'
import { GainText } from '@/features/owned-item'
import { colors, radius, space } from '@/theme'
import type { PortfolioItem } from '../list-rows'

interface Props {
  items: readonly PortfolioItem[]
  currency: string
}

const THEMES_AT_FIRST = 6

/** Folded at first, so that the list of sets starts on the first screen. */
export const Insights = memo(function Insights({ items, currency }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  if (items.filter(({ value }) => value).length < 2) return null

  const Chevron = isOpen ? ChevronUp : ChevronDown
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row spread>
          <Text variant="control">Performers and themes</Text>
          <Chevron size={20} color={colors.secondary} />
        </Row>
      </Touchable>
      {isOpen && <Findings items={items} currency={currency} />}
    </Card>
  )
})

function Findings({ items, currency }: Props): ReactNode {
  const [themesShown, setThemesShown] = useState(THEMES_AT_FIRST)
  const performers = useMemo(() => findPerformers(items), [items])
  const shares = useMemo(() => themeShares(items, currency), [items, currency])
  return (
    <Column gap="md" style={styles.content}>
      {performers && (
        <Row gap="md" style={styles.performers}>
          <Performer title="Best" valued={performers.best} />
          <Performer title="Worst" valued={performers.worst} />
        </Row>
      )}
      <Column gap="sm">
        <Text variant="label">Share of value</Text>
        {shares.slice(0, themesShown).map((share) => (
          <ShareBar key={share.theme} {...share} />
        ))}
        {shares.length > themesShown && (
          <Button
            compact
            kind="link"
            label={`Show all ${shares.length} themes`}
            onPress={() => setThemesShown(Infinity)}
          />
        )}
      </Column>
    </Column>
  )
}

function Performer({ title, valued }: { title: string; valued: PortfolioItem }): ReactNode {
  return (
    <Touchable style={styles.fill} onPress={() => router.push(`/items/${valued.item.id}`)}>
      <Text variant="label">{title}</Text>
      <Text variant="name" numberOfLines={2}>
        {valued.item.set.name}
      </Text>
      <GainText of={valued} variant="figureSmall" />
    </Touchable>
  )
}

function ShareBar({ theme, value, percent }: ThemeShare): ReactNode {
  return (
    <Column accessible gap="xs">
      <Row>
        <Text variant="detail" color="body" style={styles.fill}>
          {theme}
        </Text>
        <Text variant="figureSmall" color="secondary">
          {formatMoney(value)}
        </Text>
        <Text variant="figureSmall">{`${percent.toFixed(1)}%`}</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Column>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  content: { paddingBottom: space.md },
  performers: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: { height: space.xs, borderRadius: radius.pill, backgroundColor: colors.accent },
})
