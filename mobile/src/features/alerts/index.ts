export { AlertsScreen } from './components/AlertsScreen'
export { WatchButtons } from './components/WatchButtons'
export { useAlertDelivery } from './hooks/useAlertDelivery'
export { useAlertsBadge } from './hooks/useAlerts'
