import { CrashScreen } from '@/features/shell'

export { AppRoot as default, CrashScreen as ErrorBoundary } from '@/features/shell'

// Each screen has a boundary of its own, so the tabs and the way back outlive its fault.
export const unstable_settings = { screenErrorBoundary: CrashScreen }
