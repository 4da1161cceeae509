export { ImportScreen } from './components/ImportScreen'
export { SpreadsheetCard } from './components/SpreadsheetCard'
