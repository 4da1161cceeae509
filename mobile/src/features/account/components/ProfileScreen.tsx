import type { ReactNode } from 'react'
import { Card, Screen, ScreenScroll, Text } from '@/components/ui'
import { SpreadsheetCard } from '@/features/spreadsheet'
import { useUser } from '../hooks/useAccount'
import { AccountActions } from './AccountActions'
import { SettingsCard } from './SettingsCard'

export function ProfileScreen(): ReactNode {
  const user = useUser()
  if (!user) return null

  return (
    <Screen back title="Profile">
      <ScreenScroll>
        <Card label="Signed in as">
          <Text variant="name">{user.email}</Text>
        </Card>
        <SettingsCard user={user} />
        <SpreadsheetCard />
        <Card label="What is stored about you">
          <Text variant="detail">
            The server keeps your e-mail address, settings and notification token; your collection
            with its value history, parts checks and list of imports; your watches and alerts; and
            sets that you opened, to refresh their prices. Scanned photos and imported files are not
            kept. This device keeps a copy for use offline until you sign out.
          </Text>
        </Card>
        <Card label="An unofficial app">
          <Text variant="detail">
            LEGO® is a trademark of the LEGO Group, which does not sponsor, authorise or endorse
            this app. Prices are estimates, not offers or financial advice.
          </Text>
        </Card>
        <AccountActions email={user.email} />
      </ScreenScroll>
    </Screen>
  )
}
