import { Image } from 'expo-image'
import type { LucideIcon } from 'lucide-react-native'
import Blocks from 'lucide-react-native/icons/blocks'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsCramped } from '@/hooks/useIsNarrow'
import { colors, radius } from '@/theme'

interface Props {
  url: string | null
  side?: number
  placeholder?: LucideIcon
}

/** A catalogue picture, whole. A placeholder shows until it has loaded, and if it never does. */
export function Picture({ url, side = 48, placeholder: Placeholder = Blocks }: Props): ReactNode {
  // An address and not a flag, since a list reuses its rows.
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null)
  // The name beside it says the same, and needs the room.
  if (useIsCramped()) return null
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side }]}>
      <Placeholder size={side * 0.46} color={colors.label} strokeWidth={1.5} />
      {url !== null && (
        <View style={[styles.mount, { opacity: url === loadedUrl ? 1 : 0 }]}>
          <Image
            source={url}
            recyclingKey={url}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.image}
            onLoad={() => setLoadedUrl(url)}
          />
        </View>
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
  mount: { position: 'absolute', inset: 0, padding: 2, backgroundColor: colors.backdrop },
  image: { flex: 1 },
})
