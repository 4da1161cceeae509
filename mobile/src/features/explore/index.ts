export { ExploreScreen } from './components/ExploreScreen'
export { SetFinder } from './components/SetFinder'
