import { type AlertEvent, watchesApi } from '@set-tracker/domain'
import { AppState } from 'react-native'
import { callApi } from '../api'
import type { AlertHandler, PushGateway } from './gateway'

export const LOCAL_PUSH_TOKEN = 'local'

const POLL_MS = 3000

/** Asks our own backend for alerts while the app is open. It needs no system permission. */
export class LocalPushGateway implements PushGateway {
  private readonly handlers = new Set<AlertHandler>()
  private timer: ReturnType<typeof setInterval> | undefined
  private isCollecting = false

  requestPermission(): Promise<boolean> {
    return Promise.resolve(true)
  }

  getToken(): Promise<string> {
    return Promise.resolve(LOCAL_PUSH_TOKEN)
  }

  onReceive(handler: AlertHandler): () => void {
    this.handlers.add(handler)
    if (this.handlers.size === 1) {
      this.timer = setInterval(() => void this.collect(), POLL_MS)
      void this.collect()
    }
    return () => {
      this.handlers.delete(handler)
      if (this.handlers.size === 0) clearInterval(this.timer)
    }
  }

  /** Hands an alert to the handlers. Tests call this to stand in for a push. */
  receive(alert: AlertEvent): void {
    for (const handler of this.handlers) handler(alert)
  }

  private async collect(): Promise<void> {
    if (this.isCollecting || AppState.currentState === 'background') return
    this.isCollecting = true
    // Alerts wait on the server until a later try reaches it.
    const reply = await callApi(watchesApi.collectAlerts, {}).catch(() => null)
    this.isCollecting = false
    for (const alert of reply?.items ?? []) this.receive(alert)
  }
}
