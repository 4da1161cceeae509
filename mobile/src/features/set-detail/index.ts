export { PartsScreen } from './components/PartsScreen'
export { SetDetailScreen } from './components/SetDetailScreen'
