import { randomUUID } from 'node:crypto'
import {
  formatCount,
  formatDate,
  type Holding,
  type ImportedItem,
  type ImportOptions,
  type ImportPreview,
  type ImportReply,
  MAX_OWNED_ITEMS,
  type PastImport,
  type SkippedLine,
  toAmount,
  type User,
  valuePortfolio,
} from '@set-tracker/domain'
import { invalidRequest, notFound, RequestError } from '../core/errors'
import { sha256 } from '../core/sha256'
import type { Database } from '../db/database'
import { inTurns } from '../db/in-turns'
import { findDuplicates } from '../imports/collection/duplicates'
import { openSheet } from '../imports/collection/open-sheet'
import { type CollectionFile, readCollectionFile } from '../imports/collection/read-collection'
import { SetCatalogue } from '../imports/collection/set-catalogue'
import { TableError } from '../imports/table/errors'
import {
  deleteImportedItems,
  hasImport,
  insertImport,
  listNamedSets,
  listPurchasesBesides,
  listStandingImports,
} from '../repositories/collection-imports'
import { withCollectionLock } from '../repositories/owned-items'
import { findSetSummaries } from '../repositories/set-summaries'
import type { Context } from './context'
import { toColumns } from './item-columns'

interface Upload {
  id: string
  user: User
  file: CollectionFile
  fingerprint: string
  options: ImportOptions
}

/** What saving would do to the collection as it stands. */
interface Plan {
  items: ImportedItem[]
  skipped: SkippedLine[]
  duplicateLines: number
  repeatOf: PastImport | null
  room: number
}

async function readUpload(
  { db, now }: Context,
  user: User,
  bytes: Buffer,
  options: ImportOptions,
): Promise<Upload> {
  try {
    const sheet = await openSheet(bytes)
    const sets = new SetCatalogue(await listNamedSets(db))
    const file = await readCollectionFile(sheet, sets, options, { ...user, now: now() })
    const fingerprint = sha256(bytes)
    return { id: options.id ?? randomUUID(), user, file, fingerprint, options }
  } catch (error) {
    throw error instanceof TableError ? invalidRequest(error.message) : error
  }
}

/** The upload's own earlier save is left out, so that a repeat of it gets the same reply. */
async function makePlan(db: Database, upload: Upload): Promise<Plan> {
  const { id, user, file, fingerprint, options } = upload
  const owned = await listPurchasesBesides(db, user.id, id)
  const duplicates = findDuplicates(file.lines, owned)
  const leftOut = options.duplicates === 'skip' ? duplicates : new Set<ImportedItem[]>()
  const alreadyOwned = [...leftOut].flatMap((items) =>
    items.slice(0, 1).map(({ line, setNumber }) => ({
      line,
      reason: `This purchase of ${setNumber} is already in your collection.`,
    })),
  )
  const earlier = await listStandingImports(db, user.id, fingerprint)
  return {
    items: file.lines.filter((items) => !leftOut.has(items)).flat(),
    skipped: [...file.skipped, ...alreadyOwned].sort((left, right) => left.line - right.line),
    duplicateLines: duplicates.size,
    repeatOf: earlier.find((each) => each.id !== id) ?? null,
    room: MAX_OWNED_ITEMS - owned.length,
  }
}

function requireRoom(count: number, room: number): void {
  if (count <= room) return
  const limit = formatCount(MAX_OWNED_ITEMS, 'item')
  throw invalidRequest(
    `A collection can hold at most ${limit}. This file has ${count.toLocaleString('en')}, and there is room for ${room.toLocaleString('en')}.`,
  )
}

function alreadyImported({ importedAt }: PastImport, now: Date): RequestError {
  return new RequestError(
    409,
    'already_imported',
    `This file was already imported on ${formatDate(importedAt, now)}, so nothing was added. Undo that import, or choose whether to skip or add its lines (duplicates).`,
  )
}

async function describePlan(
  { db, now }: Context,
  { user, file }: Upload,
  { items, duplicateLines, repeatOf }: Plan,
): Promise<ImportPreview> {
  const holdings: Holding[] = []
  for await (const batch of inTurns(items)) {
    const sets = await findSetSummaries(
      db,
      batch.map((item) => item.setNumber),
    )
    for (const item of batch) {
      const set = sets.get(item.setNumber)
      if (set) holdings.push({ ...item, set })
    }
  }
  const { totals } = valuePortfolio(holdings, { currency: user.currency, now: now() })
  const sums = totals.map(({ currency, value, cost }) => ({
    currency,
    value: value && toAmount(value.minor, currency),
    cost: cost && toAmount(cost.minor, currency),
  }))
  return { ...file.reading, items, totals: sums, duplicateLines, repeatOf }
}

function replyTo({ file }: Upload, { items, skipped }: Plan): ImportReply {
  return { added: items.length, skipped, warnings: file.warnings, id: null }
}

async function previewImport(context: Context, upload: Upload): Promise<ImportReply> {
  const plan = await makePlan(context.db, upload)
  // Until the duplicates are decided on, the file fits if it would fit without them.
  const undecided = upload.options.duplicates ? 0 : plan.duplicateLines
  requireRoom(plan.items.length - undecided, plan.room)
  return { ...replyTo(upload, plan), preview: await describePlan(context, upload, plan) }
}

function saveImport({ db, now }: Context, upload: Upload): Promise<ImportReply> {
  const { id, user, fingerprint, options } = upload
  return withCollectionLock(db, user.id, async (transaction) => {
    const plan = await makePlan(transaction, upload)
    const reply = replyTo(upload, plan)
    if (await hasImport(transaction, user.id, id)) return { ...reply, id }
    if (plan.repeatOf && !options.duplicates) throw alreadyImported(plan.repeatOf, now())
    if (plan.items.length === 0) return reply
    requireRoom(plan.items.length, plan.room)

    // Items made at one instant are listed by id, so ids in order keep the file's order.
    const ids = plan.items.map(() => randomUUID()).sort()
    const name = options.name ?? null
    await insertImport(
      transaction,
      { user_id: user.id, id, name, fingerprint, imported_at: now().toISOString() },
      plan.items.map((item, at) => ({ ...toColumns(item, now()), id: ids[at]! })),
    )
    return { ...reply, id }
  })
}

export async function importCollection(
  context: Context,
  user: User,
  bytes: Buffer,
  options: ImportOptions,
): Promise<ImportReply> {
  const upload = await readUpload(context, user, bytes, options)
  return options.preview ? previewImport(context, upload) : saveImport(context, upload)
}

export function listImports({ db }: Context, user: User): Promise<PastImport[]> {
  return listStandingImports(db, user.id)
}

export function undoImport({ db, now }: Context, user: User, id: string): Promise<void> {
  return withCollectionLock(db, user.id, async (transaction) => {
    if (!(await hasImport(transaction, user.id, id))) throw notFound('There is no such import.')
    await deleteImportedItems(transaction, user.id, id, now().toISOString())
  })
}
