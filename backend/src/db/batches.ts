/** Rows or keys for one statement, which keeps wide tables under SQLite's 32,766 parameters. */
const BATCH_SIZE = 1000

/** Yields nothing for no items, so that no caller builds an empty `IN` or `VALUES`. */
export function* inBatches<Item>(items: readonly Item[], size = BATCH_SIZE): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size)
}
