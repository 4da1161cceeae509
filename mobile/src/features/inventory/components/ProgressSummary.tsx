import type { InventoryCheck } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Column, Row, Text } from '@/components/ui'
import { colors, radius, space } from '@/theme'

interface Props {
  setName: string
  check: InventoryCheck
}

export function ProgressSummary({
  setName,
  check: { found, expected, percent },
}: Props): ReactNode {
  const tone = found === expected ? 'gain' : 'accent'
  return (
    <Column gap="xs" style={styles.summary}>
      <Text variant="label" numberOfLines={1}>
        {setName}
      </Text>
      <Row spread wrap style={styles.figures}>
        <Text variant="figureLarge" color={tone}>
          {percent}% complete
        </Text>
        <Text variant="detail">
          {found.toLocaleString()} of {expected.toLocaleString()} found
        </Text>
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${percent ?? 0}%`, backgroundColor: colors[tone] }]} />
      </View>
    </Column>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.md, paddingBottom: space.sm },
  figures: { rowGap: 0 },
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.outline },
  bar: { height: 6 },
})
