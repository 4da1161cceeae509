import Constants from 'expo-constants'
import { useSessionStore } from '@/stores/session'
import { useSyncStore } from '@/stores/sync'
import { type CallApi, createApiClient } from './api-client'
import { ApiError, isUnreachable } from './api-error'

// The web build is served by the API's own server.
export const baseUrl = (Constants.expoConfig?.extra?.apiUrl as string | undefined) ?? '/api'

const currentToken = (): string | null => useSessionStore.getState().token
const client = createApiClient(baseUrl, currentToken)

/** Calls the backend as the signed-in user. A refused token returns them to sign-in. */
export const callApi: CallApi = async (endpoint, input, options) => {
  const token = currentToken()
  try {
    const reply = await client(endpoint, input, options)
    useSyncStore.setState({ isOffline: false })
    return reply
  } catch (error) {
    const isRefused = error instanceof ApiError && error.status === 401 && !endpoint.isPublic
    if (isRefused && token === currentToken()) useSessionStore.setState({ token: null })
    useSyncStore.setState({ isOffline: isUnreachable(error) && !endpoint.isPublic })
    throw error
  }
}
