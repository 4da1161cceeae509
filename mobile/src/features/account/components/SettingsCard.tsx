import { FALLBACK_CURRENCY, type User } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Platform, StyleSheet, Switch } from 'react-native'
import { CURRENCY_CHOICES } from '@/components/currency-choices'
import { Card, Column, ErrorText, Field, Row, Select, Text } from '@/components/ui'
import { colors, size, space } from '@/theme'
import { useChangeSettings } from '../hooks/useAccount'

// On the web, the thumb of a switch that is on has a colour of its own.
const WEB_THUMB = Platform.OS === 'web' && { activeThumbColor: colors.heading }

export function SettingsCard({ user }: { user: User }): ReactNode {
  const change = useChangeSettings()
  const saving = change.isPending ? change.variables : {}

  return (
    <Card style={styles.card}>
      <Field
        label="Currency"
        hint={`Nothing is converted. A set with no price in your currency is shown in ${FALLBACK_CURRENCY}.`}
      >
        <Select
          label="Currency"
          choices={CURRENCY_CHOICES}
          value={saving.currency ?? user.currency}
          onChange={(currency) => change.mutate({ currency })}
        />
      </Field>
      <Row gap="md">
        <Column grow>
          <Text variant="name">Notifications</Text>
          <Text variant="detail">When a watched set is retiring or back in stock</Text>
        </Column>
        <Switch
          aria-label="Notifications"
          hitSlop={space.sm}
          value={saving.notificationsEnabled ?? user.notificationsEnabled}
          onValueChange={(notificationsEnabled) => change.mutate({ notificationsEnabled })}
          trackColor={{ false: colors.label, true: colors.accent }}
          thumbColor={colors.heading}
          style={Platform.OS === 'web' && styles.webSwitch}
          {...WEB_THUMB}
        />
      </Row>
      <ErrorText>{change.error && `Not saved. ${change.error.message}`}</ErrorText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  webSwitch: { height: 28, width: size.button },
})
