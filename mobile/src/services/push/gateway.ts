import type { AlertEvent } from '@set-tracker/domain'

export type AlertHandler = (alert: AlertEvent) => void

/** How alerts reach this device. An operator can put a push service behind it. */
export interface PushGateway {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>
  getToken(): Promise<string>
  /** Returns the function that stops the handler. */
  onReceive(handler: AlertHandler): () => void
}
