import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { colors, space } from '@/theme'
import { Column, Row } from './layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

const LARGE_FONT_SCALE = 1.5

interface Props {
  title: string
  /** One line keeps a row's height the same whatever its title. */
  titleLines?: number
  detail?: string
  badges?: ReactNode
  leading?: ReactNode
  /** A row that opens something shows a chevron by default. */
  trailing?: ReactNode
  onPress?: () => void
}

export function ListRow({
  title,
  titleLines,
  detail,
  badges,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  // Large text needs the picture's room, and more lines, to show a whole name.
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE
  const Frame = onPress ? Touchable : View
  return (
    <Frame style={styles.row} {...(onPress && { onPress })}>
      {!isTextLarge && leading}
      <Column grow>
        <Text variant="name" numberOfLines={titleLines ?? (isTextLarge ? undefined : 2)}>
          {title}
        </Text>
        <Row wrap style={styles.details}>
          {detail !== undefined && (
            <Text variant="detail" style={styles.detail}>
              {detail}
            </Text>
          )}
          {badges}
        </Row>
      </Column>
      {trailing ?? (onPress && <ChevronRight size={20} color={colors.secondary} />)}
    </Frame>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.snug, paddingVertical: space.sm },
  details: { rowGap: 2 },
  detail: { flexShrink: 1 },
})
