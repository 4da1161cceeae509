import { Tabs } from 'expo-router/js-tabs'
import Bell from 'lucide-react-native/icons/bell'
import ChartLine from 'lucide-react-native/icons/chart-line'
import Newspaper from 'lucide-react-native/icons/newspaper'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAlertsBadge } from '@/features/alerts'
import { colors, space, textStyles } from '@/theme'

const BAR_HEIGHT = 62

const TABS = [
  { name: 'index', title: 'Portfolio', Icon: ChartLine },
  { name: 'scan', title: 'Scan', Icon: ScanBarcode },
  { name: 'explore', title: 'Explore', Icon: Search },
  { name: 'news', title: 'News', Icon: Newspaper },
  { name: 'alerts', title: 'Alerts', Icon: Bell },
]

export function MainTabs(): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const alertsBadge = useAlertsBadge()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.label,
        // Five labels cannot grow within one row.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: styles.badge,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}
    >
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: name === 'alerts' ? alertsBadge : undefined,
            tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
          }}
        />
      ))}
    </Tabs>
  )
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.xs, backgroundColor: colors.card, borderTopColor: colors.hairline },
  badge: { backgroundColor: colors.accent, color: colors.onAccent },
  label: {
    fontFamily: textStyles.control.fontFamily,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: 'normal',
  },
})
