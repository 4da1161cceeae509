import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Text } from '@/components/ui'
import { colors, radius, space } from '@/theme'
import type { Progress } from '../hooks/useLookUp'

const CORNERS =
  'M2 34V16Q2 2 16 2H34 M256 2H274Q288 2 288 16V34 M288 136V154Q288 168 274 168H256 M34 168H16Q2 168 2 154V136'

const HINTS: Record<Progress, string> = {
  idle: 'Fit the barcode inside the frame',
  reading: 'Reading the barcode…',
  slow: 'This is taking a while. You can type it instead.',
}

export function Viewfinder({ progress }: { progress: Progress }): ReactNode {
  return (
    <View style={styles.viewfinder}>
      <Svg aria-hidden width={290} height={170}>
        <Path
          d={CORNERS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.hint}>
        <Text aria-live="polite" color="heading" centered>
          {HINTS[progress]}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  hint: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
})
