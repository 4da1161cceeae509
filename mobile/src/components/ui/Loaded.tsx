import CircleAlert from 'lucide-react-native/icons/circle-alert'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { ApiError, isUnreachable } from '@/services/api-error'
import { goBack } from '@/services/navigation'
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

export function NotFound({ message }: { message: string }): ReactNode {
  return (
    <EmptyState icon={SearchX} title="Not found" message={message}>
      <Button kind="secondary" label="Go back" onPress={goBack} />
    </EmptyState>
  )
}

/** The shared loading and error states. Data at hand is shown even when a refresh failed. */
export function Loaded<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data)
  if (!query.error) return <Skeleton heights={skeleton} />
  if (query.error instanceof ApiError && query.error.status === 404) {
    return <NotFound message={query.error.message} />
  }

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
