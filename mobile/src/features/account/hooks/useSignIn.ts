import { accountApi, type EndpointReply, healthApi } from '@set-tracker/domain'
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query'
import { callApi } from '@/services/api'
import { signIn } from '@/services/session'

export type SentCode = EndpointReply<typeof accountApi.requestCode> & { email: string }

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  return useMutation({
    mutationFn: async (email) => ({
      email,
      ...(await callApi(accountApi.requestCode, { body: { email } })),
    }),
  })
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (code) => signIn(email, code) })
}

/** The address that holds the sample collection, on a server with sample data. */
export function useSampleAccount(): string | undefined {
  const health = useQuery({ queryKey: ['health'], queryFn: () => callApi(healthApi.getHealth, {}) })
  return health.data?.sampleAccount
}
