import AppWindow from 'lucide-react-native/icons/app-window'
import { type ReactNode, useEffect, useState } from 'react'
import { Button, EmptyState } from '@/components/ui'
import { closeAccountData } from '@/services/account-data'

/** Tabs share one stored queue and would overwrite each other's edits, so older ones stand down. */
export function NewestTabOnly({ children }: { children: ReactNode }): ReactNode {
  const [isReplaced, setReplaced] = useState(false)
  useEffect(() => {
    const tabs = new BroadcastChannel('set-tracker-tabs')
    tabs.onmessage = () => {
      setReplaced(true)
      closeAccountData()
    }
    tabs.postMessage('opened')
    return () => tabs.close()
  }, [])
  if (!isReplaced) return children

  return (
    <EmptyState
      icon={AppWindow}
      title="Open in another tab"
      message="Set Tracker works in one tab at a time, so that no edit is lost."
    >
      <Button label="Use it here" onPress={() => location.reload()} />
    </EmptyState>
  )
}
