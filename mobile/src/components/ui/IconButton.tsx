import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { type ColorName, colors } from '@/theme'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends TouchableProps {
  icon: LucideIcon
  label: string
  color?: ColorName
}

export function IconButton({
  icon: Icon,
  label,
  color = 'accent',
  style,
  ...props
}: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={[{ alignItems: 'center' }, style]} {...props}>
      <Icon size={24} color={colors[color]} />
    </Touchable>
  )
}
