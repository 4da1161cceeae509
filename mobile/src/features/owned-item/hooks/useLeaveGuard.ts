import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'

interface LeaveQuestion {
  onConfirm: () => void
  onCancel: () => void
}

/** Holds back any way of leaving the screen, and returns the answers to ask the user for. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveQuestion | null {
  const navigation = useNavigation()
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasUnsavedInput, ({ data }) => setHeldAction(data.action))

  return (
    heldAction && {
      onConfirm: () => {
        setHeldAction(null)
        navigation.dispatch(heldAction)
      },
      onCancel: () => setHeldAction(null),
    }
  )
}
