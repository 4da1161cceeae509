import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Text } from '@/components/ui'
import { colors, radius, space } from '@/theme'
import type { Progress } from '../hooks/useLookUp'

const STROKE = 4
const CORNERS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
]

const HINTS: Record<Progress, string> = {
  idle: 'Fit the barcode inside the frame',
  reading: 'Reading the barcode…',
  slow: 'This is taking a while. You can type it instead.',
}

export function Viewfinder({ progress }: { progress: Progress }): ReactNode {
  return (
    <View style={styles.viewfinder}>
      <View style={styles.frame}>
        {CORNERS.map((place, index) => (
          <View key={index} style={[styles.corner, place]} />
        ))}
      </View>
      <View style={styles.hint}>
        <Text aria-live="polite" color="heading" centered>
          {HINTS[progress]}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.snug },
  // On a small phone the frame gives way to the tray.
  frame: { flexGrow: 1, width: '100%', maxWidth: 290, minHeight: 88, maxHeight: 180 },
  corner: {
    position: 'absolute',
    width: space.xl,
    height: space.xl,
    borderTopWidth: STROKE,
    borderLeftWidth: STROKE,
    borderTopLeftRadius: radius.card,
    borderColor: colors.accent,
  },
  hint: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
})
