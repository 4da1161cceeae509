import { Image } from 'expo-image'
import type { LucideIcon } from 'lucide-react-native'
import Blocks from 'lucide-react-native/icons/blocks'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius } from '@/theme'

interface Props {
  url: string | null
  side?: number
  placeholder?: LucideIcon
}

/** A catalogue picture over a placeholder, which shows while it loads and when it is broken. */
export function Picture({ url, side = 48, placeholder: Placeholder = Blocks }: Props): ReactNode {
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null)
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side }]}>
      <Placeholder size={side * 0.46} color={colors.label} strokeWidth={1.5} />
      {url !== null && url !== brokenUrl && (
        <Image
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setBrokenUrl(url)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
})
