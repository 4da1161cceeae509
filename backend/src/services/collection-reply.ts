import { createHash } from 'node:crypto'
import { promisify } from 'node:util'
import { constants, gzip } from 'node:zlib'
import {
  type CurrencyTotal,
  type Money,
  type OwnedItem,
  toAmount,
  type Total,
  type User,
  valuePortfolio,
} from '@set-tracker/domain'
import { LRUCache } from 'lru-cache'
import type { Database } from '../db/database'
import {
  findItemRows,
  listItemVersions,
  sumItemVersions,
  toOwnedItem,
} from '../repositories/owned-items'
import { readCatalogueRevision } from '../repositories/revisions'
import { findSetSummaries } from '../repositories/set-summaries'
import type { Context } from './context'

/** Of replies. With the items behind them, they take about four times as much memory. */
const MAX_BYTES_KEPT = 24 * 2 ** 20
const MAX_COLLECTIONS_KEPT = 2000

/** The reply changes with each edit, so speed matters more than the last few bytes. */
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 }

export interface CollectionReply {
  json: Buffer
  etag: string
  /** Compressed at the first call, and kept. */
  gzipped: () => Promise<Buffer>
}

interface ListedItem {
  version: number
  item: OwnedItem
  /** With a comma in front. */
  json: Buffer
}

interface KeptCollection {
  catalogueRevision: number
  ownVersion: string
  items: Map<string, ListedItem>
  reply: CollectionReply
}

/** The user's items in order. Only those that differ from `known` are read and serialised. */
async function listItems(
  db: Database,
  userId: string,
  known?: ReadonlyMap<string, ListedItem>,
): Promise<Map<string, ListedItem>> {
  const versions = await listItemVersions(db, userId)
  const items = new Map<string, ListedItem>()
  const changedIds = versions
    .filter(({ id, version }) => known?.get(id)?.version !== version)
    .map(({ id }) => id)
  const rows = await findItemRows(db, changedIds)
  const sets = await findSetSummaries(
    db,
    rows.map((row) => row.set_number),
  )
  const changed = new Map(
    rows.map((row) => {
      const item = toOwnedItem(row, sets)
      return [row.id, { version: row.version, item, json: Buffer.from(`,${JSON.stringify(item)}`) }]
    }),
  )
  for (const { id } of versions) {
    const listed = changed.get(id) ?? known?.get(id)
    if (listed) items.set(id, listed)
  }
  return items
}

function toTotal({ currency, value, cost, gain, gainPercent }: CurrencyTotal): Total {
  const amountOf = (money: Money | null): number | null => money && toAmount(money.minor, currency)
  return {
    currency,
    value: amountOf(value),
    cost: amountOf(cost),
    gain: amountOf(gain),
    gainPercent,
  }
}

function writeReply(items: readonly ListedItem[], totals: readonly Total[]): CollectionReply {
  const content = Buffer.concat([
    Buffer.from('{"items":['),
    ...items.map(({ json }, index) => (index === 0 ? json.subarray(1) : json)),
    Buffer.from(`],"totals":${JSON.stringify(totals)}`),
  ])
  const etag = `W/"${createHash('sha256').update(content).digest('base64url')}"`
  const json = Buffer.concat([content, Buffer.from(`,"etag":${JSON.stringify(etag)}}`)])
  let gzipped: Promise<Buffer> | undefined
  return {
    json,
    etag,
    gzipped: () => (gzipped ??= promisify(gzip)(json, GZIP_OPTIONS)),
  }
}

/**
 * Answers `GET /owned-items`, doing only the work that changed since the user last asked. What
 * changed is read from the database each time, so it does not matter who wrote it.
 */
export function collectionReader({ db, now }: Context): (user: User) => Promise<CollectionReply> {
  const collections = new LRUCache<string, KeptCollection>({
    max: MAX_COLLECTIONS_KEPT,
    maxSize: MAX_BYTES_KEPT,
    sizeCalculation: ({ reply }) => reply.json.length,
  })
  return async ({ id: userId, currency }) => {
    // Versions are read first: a write that lands in between then costs one more rebuild.
    const catalogueRevision = await readCatalogueRevision(db)
    const ownVersion = `${currency} ${await sumItemVersions(db, userId)}`
    const last = collections.get(userId)
    const kept = last?.catalogueRevision === catalogueRevision ? last : undefined
    if (kept?.ownVersion === ownVersion) return kept.reply

    const items = await listItems(db, userId, kept?.items)
    const listed = [...items.values()]
    const { totals } = valuePortfolio(
      listed.map(({ item }) => item),
      { currency, now: now() },
    )
    const reply = writeReply(listed, totals.map(toTotal))
    collections.set(userId, { catalogueRevision, ownVersion, items, reply })
    return reply
  }
}
