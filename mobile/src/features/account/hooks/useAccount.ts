import { accountApi, type EndpointInput, type User } from '@set-tracker/domain'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { toast } from 'sonner-native'
import { callApi } from '@/services/api'
import { clearDevice, refreshUser, rememberUser, signOut } from '@/services/session'
import { useSessionStore } from '@/stores/session'

type Settings = EndpointInput<typeof accountApi.updateMe>['body']

/** The stored user, brought up to date with changes made on other devices. */
export function useUser(): User | null {
  useEffect(() => void refreshUser(), [])
  return useSessionStore((session) => session.user)
}

export function useChangeSettings(): UseMutationResult<User, Error, Settings> {
  return useMutation({
    // Quick changes reach the server in the order in which they were made.
    scope: { id: 'settings' },
    mutationFn: (body) => callApi(accountApi.updateMe, { body }),
    onSuccess: rememberUser,
  })
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: signOut })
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
