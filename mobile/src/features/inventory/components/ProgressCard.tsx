import type { InventoryCheck } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Row, Text } from '@/components/ui'
import { colors, radius } from '@/theme'

interface Props {
  setName: string
  check: InventoryCheck
}

export function ProgressCard({ setName, check: { found, expected, percent } }: Props): ReactNode {
  const tone = found === expected ? 'gain' : 'accent'
  return (
    <Card label={setName}>
      <Row spread wrap>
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
    </Card>
  )
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.outline },
  bar: { height: 6 },
})
