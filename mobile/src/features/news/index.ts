export { NewsScreen } from './components/NewsScreen'
