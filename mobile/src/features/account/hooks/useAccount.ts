import { accountApi, type EndpointInput, type User } from '@set-tracker/domain'
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { toast } from 'sonner-native'
import { callApi } from '@/services/api'
import { clearDevice } from '@/services/collection'
import { queryClient } from '@/services/query-client'
import { useSessionStore } from '@/stores/session'

const SIGN_OUT_PATIENCE_MS = 3000

type Settings = EndpointInput<typeof accountApi.updateMe>['body']

/** A reply that arrives after sign-out must not bring its user back. */
function remember(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user })
}

/** The stored user, brought up to date with changes made on other devices. */
export function useUser(): User | null {
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: ['me'],
    queryFn: () => callApi(accountApi.getMe, {}),
    staleTime: 0,
  })
  useEffect(() => {
    if (data && isFetchedAfterMount) remember(data)
  }, [data, isFetchedAfterMount])
  return useSessionStore((session) => session.user)
}

export function useChangeSettings(): UseMutationResult<User, Error, Settings> {
  return useMutation({
    // Quick changes reach the server in the order in which they were made.
    scope: { id: 'settings' },
    mutationFn: (body) => callApi(accountApi.updateMe, { body }),
    onMutate: () => queryClient.cancelQueries({ queryKey: ['me'] }),
    onSuccess: (user, { currency }) => {
      remember(user)
      // The server picks many of its figures by the user's currency.
      if (currency) void queryClient.invalidateQueries()
    },
  })
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      // Signing out works offline too. The token is then forgotten, and left to expire.
      await callApi(accountApi.signOut, {}, { timeoutMs: SIGN_OUT_PATIENCE_MS }).catch(() => null)
      await clearDevice()
    },
  })
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await callApi(accountApi.deleteMe, {})
      await clearDevice()
      toast.success('Your account has been deleted')
    },
  })
}
