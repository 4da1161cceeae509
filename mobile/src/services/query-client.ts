import { DAY_MS } from '@set-tracker/domain'
import { QueryClient } from '@tanstack/react-query'

export const queryClient = new QueryClient({
  defaultOptions: {
    // Only a call can tell whether our server is in reach, so none waits on the device's opinion.
    queries: { networkMode: 'always', retry: false, staleTime: 30_000, gcTime: DAY_MS },
    mutations: { networkMode: 'always' },
  },
})
