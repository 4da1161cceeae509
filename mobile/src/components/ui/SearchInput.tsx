import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, size, space } from '@/theme'
import { IconButton } from './IconButton'
import { Input, type InputProps } from './TextField'

interface Props extends InputProps {
  value: string
  onChangeText: (text: string) => void
}

export function SearchInput(props: Props): ReactNode {
  return (
    <View style={styles.frame}>
      <Input
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        placeholder={props.label}
        style={styles.input}
        {...props}
      />
      <View style={styles.icon}>
        <Search size={18} color={colors.label} />
      </View>
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="secondary"
          style={styles.clear}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingHorizontal: size.touchTarget },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
})
