import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '@/theme'

const LIST_ROWS = [64, 64, 64, 64, 64]

/** Blocks of the given heights, in the shape of what is loading. */
export function Skeleton({ heights = LIST_ROWS }: { heights?: readonly number[] }): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.blocks}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  blocks: { gap: space.sm, padding: space.md },
  block: { borderRadius: radius.card, backgroundColor: colors.card },
})
