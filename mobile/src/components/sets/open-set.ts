import { router } from 'expo-router'

/** Opens Set Detail, or one of the set's lists. */
export function openSet(setNumber: string, list?: 'minifigs' | 'parts'): void {
  const address = `/sets/${encodeURIComponent(setNumber)}`
  router.push(list ? `${address}/${list}` : address)
}
