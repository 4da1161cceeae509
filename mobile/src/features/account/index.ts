export { SignInScreen } from './components/SignInScreen'
export { ProfileScreen } from './components/ProfileScreen'
