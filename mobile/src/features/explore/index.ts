export { ExploreScreen } from './components/ExploreScreen'
