import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, useId, useMemo, useRef, useState } from 'react'
import { Platform, type Role, StyleSheet, View } from 'react-native'
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown'
import { colors, radius, space } from '@/theme'
import type { Choice, ChoiceProps } from './Chips'
import { inputBox } from './Field'
import { SelectionContext, SelectOption } from './SelectOption'
import { Text } from './Text'
import { Input } from './TextField'
import { Touchable } from './Touchable'

const LONGEST_WITHOUT_SEARCH = 12
// Only the web has a role for a list of options.
const LIST_ROLE = (Platform.OS === 'web' ? 'listbox' : 'list') as Role

interface Props extends ChoiceProps<string> {
  /** A pill for a row of filters, in place of a form's full-width box. */
  compact?: boolean
  /** Shown before the chosen label, as in "Sort: Value". */
  prefix?: string
  /** Makes it a filter: this shows while the value is '', and any other value is highlighted. */
  placeholder?: string
}

/** In a browser, the library's modal has no name, and its backdrops are tab stops. */
function mendDialog(listId: string, label: string): void {
  if (Platform.OS !== 'web') return
  const list = document.getElementById(listId)
  const dialog = list?.closest('[aria-modal]')
  if (!list || !dialog) return
  dialog.ariaLabel = label
  for (const stop of dialog.querySelectorAll<HTMLElement>('[tabindex="0"]')) {
    if (stop.contains(list)) stop.removeAttribute('tabindex')
  }
  dialog.querySelector<HTMLElement>('input, [aria-selected=true]')?.focus()
}

/** One choice from a list. The library's own parts have no roles, so ours replace them. */
export function Select({
  label,
  choices,
  value,
  onChange,
  compact,
  prefix,
  placeholder,
}: Props): ReactElement {
  const dropdown = useRef<IDropdownRef>(null)
  const listId = useId()
  const [isOpen, setOpen] = useState(false)
  // The library writes to its items, and drops its last search when they change.
  const items = useMemo(
    () => (isOpen ? choices.map((choice) => ({ ...choice })) : []),
    [choices, isOpen],
  )
  const chosen = choices.find((choice) => choice.value === value)?.label ?? value
  const shown = value === '' ? (placeholder ?? chosen) : chosen
  const isFiltering = placeholder !== undefined && value !== ''
  const hasSearch = choices.length > LONGEST_WITHOUT_SEARCH

  function choose(next: string): void {
    onChange(next)
    dropdown.current?.close()
  }

  return (
    <View style={compact && styles.shrinks}>
      <SelectionContext value={{ value, choose }}>
        <Dropdown
          ref={dropdown}
          mode="modal"
          dropdownPosition="bottom"
          data={items}
          labelField="label"
          valueField="value"
          value={value}
          onChange={(choice: Choice<string>) => choose(choice.value)}
          autoScroll={false}
          search={hasSearch}
          backgroundColor={colors.scrim}
          style={styles.anchor}
          containerStyle={[styles.list, hasSearch && styles.aboveKeyboard]}
          flatListProps={{
            id: listId,
            role: LIST_ROLE,
            accessibilityLabel: `${label} options`,
            CellRendererComponent: SelectOption,
            onLayout: () => mendDialog(listId, label),
          }}
          selectedTextProps={{ style: styles.hidden }}
          onFocus={() => setOpen(true)}
          onBlur={() => setOpen(false)}
          renderRightIcon={() => null}
          renderInputSearch={(search) => (
            <View style={styles.search}>
              <Input
                label="Search the list"
                placeholder="Search"
                autoCorrect={false}
                onChangeText={search}
              />
            </View>
          )}
        />
      </SelectionContext>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-expanded={isOpen}
        aria-controls={isOpen ? listId : undefined}
        accessibilityValue={{ text: chosen }}
        style={[styles.trigger, compact ? styles.pill : inputBox, isFiltering && styles.filtering]}
        onPress={() => dropdown.current?.open()}
      >
        <Text
          variant={compact ? 'control' : 'body'}
          color={isFiltering ? 'accent' : compact ? 'body' : 'heading'}
          numberOfLines={1}
          style={styles.text}
        >
          {prefix ? `${prefix.trim()} ${shown}` : shown}
        </Text>
        <ChevronDown size={16} color={colors.secondary} />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  pill: {
    paddingHorizontal: space.snug,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  filtering: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  // The library measures its own trigger, which would be a second tab stop if it were visible.
  anchor: { position: 'absolute', inset: 0, visibility: 'hidden' },
  shrinks: { flexShrink: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
  hidden: { display: 'none' },
  list: {
    width: 300,
    maxHeight: '70%',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  aboveKeyboard: { maxHeight: '50%', marginTop: 2 * space.xl, marginBottom: 'auto' },
  search: { padding: space.sm },
})
