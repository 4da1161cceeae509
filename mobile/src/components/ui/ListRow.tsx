import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsCramped } from '@/hooks/useIsNarrow'
import { colors, space } from '@/theme'
import { Column, Row } from './layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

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
  const isCramped = useIsCramped()
  const Frame = onPress ? Touchable : View
  return (
    <Frame style={styles.row} {...(onPress && { onPress })}>
      {leading}
      <Column grow>
        <Text variant="name" numberOfLines={titleLines ?? (isCramped ? undefined : 2)}>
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
