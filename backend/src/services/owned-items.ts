import { randomUUID } from 'node:crypto'
import {
  type EditStamp,
  type EndpointRequest,
  MAX_OWNED_ITEMS,
  type OwnedItem,
  type ownedItemsApi,
  type User,
} from '@set-tracker/domain'
import { invalidRequest, notFound, RequestError } from '../core/errors'
import type { Database } from '../db/database'
import type { OwnedItemRow } from '../db/tables/collection'
import {
  countLiveItems,
  findItemRow,
  insertItemRow,
  replaceItemRow,
  toOwnedItem,
  withCollectionLock,
} from '../repositories/owned-items'
import { findSetSummaries } from '../repositories/set-summaries'
import type { Context } from './context'
import { toColumns } from './item-columns'
import { judgeWrite, stampRow, writeOf } from './last-write'

type Api = typeof ownedItemsApi
type NewItem = EndpointRequest<Api['createOwnedItem']>['body']
type ItemChanges = EndpointRequest<Api['updateOwnedItem']>['body']

export function noSuchItem(): RequestError {
  return notFound('That item is not in your collection.')
}

/** The user's row with this id, deleted or not. */
export async function requireItemRow(db: Database, user: User, id: string): Promise<OwnedItemRow> {
  const row = id.includes('\0') ? undefined : await findItemRow(db, id)
  if (row?.user_id !== user.id) throw noSuchItem()
  return row
}

async function describeRow(db: Database, row: OwnedItemRow): Promise<OwnedItem> {
  return toOwnedItem(row, await findSetSummaries(db, [row.set_number]))
}

async function refuseUnknownSet(db: Database, setNumber: string): Promise<void> {
  const sets = await findSetSummaries(db, [setNumber])
  if (sets.size === 0) throw invalidRequest(`Set ${setNumber} is not in the catalogue.`)
}

async function requireRoom(db: Database, user: User): Promise<void> {
  if ((await countLiveItems(db, user.id)) < MAX_OWNED_ITEMS) return
  throw invalidRequest(
    `A collection can hold at most ${MAX_OWNED_ITEMS.toLocaleString('en')} items.`,
  )
}

function tellDeviceItLost({ deviceId }: EditStamp): void {
  if (deviceId === undefined) return
  throw new RequestError(409, 'superseded', 'A later change from another device was kept.')
}

export function addOwnedItem({ db, now }: Context, user: User, item: NewItem): Promise<OwnedItem> {
  const { id = randomUUID() } = item
  const write = writeOf(item, now())
  return withCollectionLock(db, user.id, async (transaction) => {
    const existing = await findItemRow(transaction, id)
    if (existing && existing.user_id !== user.id) throw noSuchItem()
    if (existing) return describeRow(transaction, existing)

    const blanks = { purchasePrice: null, currency: user.currency, purchaseDate: null, notes: '' }
    const columns = toColumns({ ...blanks, ...item }, now())
    await refuseUnknownSet(transaction, item.setNumber)
    await requireRoom(transaction, user)
    const row = {
      id,
      user_id: user.id,
      ...columns,
      ...write,
      created_at: write.updated_at,
      deleted_at: null,
    }
    await insertItemRow(transaction, row)
    return describeRow(transaction, row)
  })
}

/** An edit made after a delete brings the item back, as any later write would win. */
export function changeOwnedItem(
  { db, now }: Context,
  user: User,
  id: string,
  changes: ItemChanges,
): Promise<OwnedItem> {
  const write = writeOf(changes, now())
  return withCollectionLock(db, user.id, async (transaction) => {
    const row = await requireItemRow(transaction, user, id)
    const standing = await describeRow(transaction, row)
    const columns = toColumns({ ...standing, ...changes }, now())
    const verdict = judgeWrite(write, row)
    if (verdict === 'superseded') tellDeviceItLost(changes)
    if (verdict !== 'wins') {
      if (row.deleted_at !== null) throw noSuchItem()
      return standing
    }

    if (columns.set_number !== row.set_number)
      await refuseUnknownSet(transaction, columns.set_number)
    if (row.deleted_at !== null) await requireRoom(transaction, user)
    const changed = { ...stampRow(row, write), ...columns, deleted_at: null }
    await replaceItemRow(transaction, changed)
    return describeRow(transaction, changed)
  })
}

export function removeOwnedItem(
  { db, now }: Context,
  user: User,
  id: string,
  stamp: EditStamp,
): Promise<void> {
  const write = writeOf(stamp, now())
  return withCollectionLock(db, user.id, async (transaction) => {
    const row = await requireItemRow(transaction, user, id)
    const verdict = judgeWrite(write, row)
    if (verdict === 'superseded' && row.deleted_at === null) tellDeviceItLost(stamp)
    if (verdict !== 'wins') return
    const stamped = stampRow(row, write)
    await replaceItemRow(transaction, { ...stamped, deleted_at: stamped.updated_at })
  })
}
