import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { space } from '@/theme'

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space
  /** Takes the room that its siblings leave. */
  grow?: boolean
}

export function Column({ gap, grow, style, ...props }: ColumnProps): ReactNode {
  return <View style={[gap && { gap: space[gap] }, grow && { flex: 1 }, style]} {...props} />
}

interface RowProps extends ColumnProps {
  /** Pushes the children to both ends. */
  spread?: boolean
  wrap?: boolean
}

export function Row({ gap = 'sm', spread, wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...props}
    />
  )
}
