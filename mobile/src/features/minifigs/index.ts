export { MinifigDetailScreen } from './components/MinifigDetailScreen'
export { MinifigRow } from './components/MinifigRow'
export { SetMinifigsScreen } from './components/SetMinifigsScreen'
