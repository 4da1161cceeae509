import Keyboard from 'lucide-react-native/icons/keyboard'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Button, Row, Touchable } from '@/components/ui'
import { useIsNarrow } from '@/hooks/useIsNarrow'
import { colors, radius, space } from '@/theme'

interface Props {
  isReady: boolean
  isBusy: boolean
  onType: () => void
  onSearch: () => void
  /** Null without a camera. */
  onCapture: (() => void) | null
}

export function CaptureBar({ isReady, isBusy, onType, onSearch, onCapture }: Props): ReactNode {
  const isNarrow = useIsNarrow()
  return (
    <Row gap={isNarrow ? 'xs' : 'md'} style={styles.bar}>
      <Button
        compact
        kind="neutral"
        icon={isNarrow ? undefined : Keyboard}
        label="Type it"
        style={styles.side}
        onPress={onType}
      />
      {onCapture && (
        <Touchable
          aria-label="Capture"
          aria-busy={isBusy}
          disabled={!isReady}
          style={styles.ring}
          onPress={onCapture}
        >
          <View style={styles.disc}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.onAccent} />}
          </View>
        </Touchable>
      )}
      <Button
        compact
        kind="neutral"
        icon={isNarrow ? undefined : Search}
        label="Search"
        style={styles.side}
        onPress={onSearch}
      />
    </Row>
  )
}

const RING_SIDE = 76

const styles = StyleSheet.create({
  bar: { minHeight: RING_SIDE },
  side: { flex: 1, paddingHorizontal: 0, backgroundColor: colors.scrim },
  ring: {
    width: RING_SIDE,
    height: RING_SIDE,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.scrim,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
})
