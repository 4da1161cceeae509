import {
  type FoundPart,
  mergeFoundParts,
  type OwnedItem,
  type OwnedItemFields,
  type SetSummary,
} from '@set-tracker/domain'
import type { Moment } from './device-clock'

/** A save carries the whole item, so that the last write stands as its author saw it. */
export type Change<Count = FoundPart> = { itemId: string } & (
  | { kind: 'create' | 'update'; fields: OwnedItemFields; set: SetSummary }
  | { kind: 'delete' }
  | { kind: 'count'; parts: Count[] }
)

/** Counts merge into one edit, so each keeps the moment at which it was made. */
type DatedCount = FoundPart & Moment

/** Only the time since its moment is sent. */
export type Edit = Change<DatedCount> &
  Moment & {
    sequence: number
    /** The server's message, for an edit that is parked. */
    refusal: string | null
  }

export function toEdit(change: Change, sequence: number, moment: Moment): Edit {
  const stamp = { ...moment, sequence, refusal: null }
  if (change.kind !== 'count') return { ...change, ...stamp }
  return { ...change, ...stamp, parts: change.parts.map((part) => ({ ...part, ...moment })) }
}

export function redateEdit(edit: Edit, redate: (moment: Moment) => Moment): Edit {
  if (edit.kind !== 'count') return { ...edit, ...redate(edit) }
  const parts = edit.parts.map((part) => ({ ...part, ...redate(part) }))
  return { ...edit, ...redate(edit), parts }
}

export type CollectionItem = OwnedItem & { isWaiting: boolean; refusal: string | null }

/** The collection as its owner expects it: the server's items with the unsent edits on top. */
export function applyEdits(
  items: readonly OwnedItem[],
  edits: readonly Edit[],
  userId: string,
): CollectionItem[] {
  const shown = new Map<string, CollectionItem>(
    items.map((item) => [item.id, { ...item, isWaiting: false, refusal: null }]),
  )
  for (const edit of edits) {
    const { itemId: id, refusal } = edit
    const item = shown.get(id)
    if (edit.kind === 'create' || edit.kind === 'update') {
      const updatedAt = new Date(edit.madeAt).toISOString()
      const createdAt = item?.createdAt ?? updatedAt
      shown.set(id, {
        ...edit.fields,
        id,
        userId,
        set: item?.set ?? edit.set,
        createdAt,
        updatedAt,
        isWaiting: refusal === null,
        refusal,
      })
    } else if (refusal !== null) {
      if (item) shown.set(id, { ...item, refusal })
    } else if (edit.kind === 'delete') {
      shown.delete(id)
    }
  }
  return [...shown.values()]
}

export function unsentCounts(edits: readonly Edit[], itemId: string): DatedCount[] {
  return edits.flatMap((edit) =>
    edit.kind === 'count' && edit.itemId === itemId ? edit.parts : [],
  )
}

/** Adds an edit at the end. An item's unsent counts merge into one edit. */
export function appendEdit(edits: readonly Edit[], edit: Edit): Edit[] {
  if (edit.kind !== 'count') return [...edits, edit]
  const parts = mergeFoundParts([...unsentCounts(edits, edit.itemId), ...edit.parts])
  const others = edits.filter(({ kind, itemId }) => kind !== 'count' || itemId !== edit.itemId)
  return [...others, { ...edit, parts }]
}

/** The oldest edit that can be sent. Saving an item whose create is parked tries the create again. */
export function nextToSend(edits: readonly Edit[]): Edit | undefined {
  const uncreated = new Set<string>()
  for (const edit of edits) {
    if (edit.refusal !== null) {
      if (edit.kind === 'create') uncreated.add(edit.itemId)
    } else if (!uncreated.has(edit.itemId) || edit.kind === 'delete') {
      return edit
    } else if (edit.kind !== 'count') {
      return { ...edit, kind: 'create' }
    }
  }
  return undefined
}

/** Takes out an edit that the server has answered, with the older ones that it replaces. */
export function withoutEdit(edits: readonly Edit[], answered: Edit): Edit[] {
  const isReplaced = ({ itemId, kind, sequence }: Edit): boolean =>
    itemId === answered.itemId &&
    sequence <= answered.sequence &&
    (answered.kind === 'delete' || (kind === 'count') === (answered.kind === 'count'))
  return edits.filter((edit) => !isReplaced(edit))
}

export function parkEdit(edits: readonly Edit[], refused: Edit, refusal: string): Edit[] {
  const isMergedAway = !edits.some(({ sequence }) => sequence === refused.sequence)
  return isMergedAway ? [...edits] : [{ ...refused, refusal }, ...withoutEdit(edits, refused)]
}
