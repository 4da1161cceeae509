import Star from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'
import { Row, Text } from '@/components/ui'
import { colors } from '@/theme'

export function Rating({ text }: { text: string }): ReactNode {
  return (
    <Row accessible role="img" aria-label={`Rated ${text}`} gap="xs">
      <Star size={13} color={colors.caution} fill={colors.caution} />
      <Text variant="detail" color="body">
        {text}
      </Text>
    </Row>
  )
}
