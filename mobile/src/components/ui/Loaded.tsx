import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { isUnreachable } from '@/services/api-error'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Skeleton } from './Skeleton'

export interface Loadable<Data> {
  data: Data | undefined
  error: Error | null
  refetch: () => unknown
}

interface Props<Data> {
  query: Loadable<Data>
  skeleton?: readonly number[]
  children: (data: Data) => ReactNode
}

/** The shared loading and error states. Data at hand is shown even when a refresh failed. */
export function Loaded<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data)
  if (!query.error) return <Skeleton heights={skeleton} />

  const problem = isUnreachable(query.error)
    ? {
        icon: WifiOff,
        title: 'Cannot connect',
        message: 'This is not saved on this device yet. Check your connection and try again.',
      }
    : { icon: CircleAlert, title: 'Could not load this', message: query.error.message }
  return (
    <EmptyState {...problem}>
      <Button kind="secondary" label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  )
}
