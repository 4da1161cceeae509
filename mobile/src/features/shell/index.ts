export { AppRoot } from './components/AppRoot'
export { MainTabs } from './components/MainTabs'
export { SignedInStack } from './components/SignedInStack'
