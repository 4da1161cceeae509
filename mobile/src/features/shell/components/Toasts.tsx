import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Toaster } from 'sonner-native'
import { colors, size, space, textStyles } from '@/theme'

const toastOptions = {
  style: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.outline },
  titleStyle: textStyles.name,
  descriptionStyle: textStyles.detail,
}

/** Toasts sit below the header, so that Back and a screen's actions stay in reach. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets()
  return <Toaster theme="dark" offset={top + size.button + space.sm} toastOptions={toastOptions} />
}
