export { SignInScreen } from './components/SignInScreen'
