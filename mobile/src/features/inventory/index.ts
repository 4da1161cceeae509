export { InventoryScreen } from './components/InventoryScreen'
