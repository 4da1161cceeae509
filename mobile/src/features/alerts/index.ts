export { AlertsScreen } from './components/AlertsScreen'
