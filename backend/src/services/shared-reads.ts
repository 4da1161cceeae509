import DataLoader from 'dataloader'

const KEYS_PER_READ = 100

/** Calls made in one turn of the event loop share one read. Nothing is remembered between turns. */
export function sharingReads<Key, Value>(
  read: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(read, { cache: false, maxBatchSize: KEYS_PER_READ })
  return (key) => loader.load(key)
}
