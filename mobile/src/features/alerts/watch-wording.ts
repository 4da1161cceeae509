import type { Watch, WatchType } from '@set-tracker/domain'

export const WATCH_SUBJECTS: Record<WatchType, string> = {
  retiring: 'retirement',
  restock: 'restock',
}

/** Says why an active watch may stay silent. Null when it only waits for the usual change. */
export function watchCaveat(type: WatchType, { status, inStock }: Watch['set']): string | null {
  if (type === 'restock') {
    if (inStock === null) return 'No source tracks this set’s stock, so this watch cannot fire yet.'
    return inStock ? 'In stock now. You will be alerted when it sells out and comes back.' : null
  }
  if (status === 'retired') return 'This set has already retired.'
  if (status === 'retiring_soon')
    return 'Already retiring soon. This watch waits for the next change.'
  return null
}
