import type { Database } from '../db/database'
import {
  type Holding,
  type HoldingSide,
  listHoldings,
  listPartLines,
  type PartLine,
} from '../repositories/set-contents'

/** How many there are of each set or minifigure, by its id. */
export type Counts = Map<string, number>

export interface SetContents {
  minifigs: Counts
  /** Quantities cover the whole set. A minifigure's parts have its id as `ownerId`. */
  parts: PartLine[]
}

export function countPieces(lines: readonly PartLine[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0)
}

function addCount(counts: Counts, id: string, count: number): void {
  counts.set(id, (counts.get(id) ?? 0) + count)
}

/** Follows sets that are packed in other sets, down from owners or up from what is held. */
async function followNesting(db: Database, start: Counts, from: HoldingSide): Promise<Counts> {
  const to = from === 'ownerId' ? 'heldId' : 'ownerId'
  const links = new Map<string, Holding[]>()
  for (let unread = [...start.keys()]; unread.length > 0;) {
    for (const id of unread) links.set(id, [])
    const holdings = await listHoldings(db, 'sets', from, unread)
    for (const holding of holdings) links.get(holding[from])?.push(holding)
    unread = [...new Set(holdings.map((holding) => holding[to]))].filter((id) => !links.has(id))
  }

  const counts: Counts = new Map()
  function visit(id: string, copies: number, path: readonly string[]): void {
    // Imported rows may say that a set holds itself.
    if (path.includes(id)) return
    addCount(counts, id, copies)
    for (const link of links.get(id) ?? []) visit(link[to], copies * link.quantity, [...path, id])
  }
  for (const [id, copies] of start) visit(id, copies, [])
  return counts
}

/** The sets and minifigures in one box. The sets include the box's own. */
export async function countPackedContents(
  db: Database,
  setNumber: string,
): Promise<{ sets: Counts; minifigs: Counts }> {
  const sets = await followNesting(db, new Map([[setNumber, 1]]), 'ownerId')
  const holdings = await listHoldings(db, 'minifigs', 'ownerId', [...sets.keys()])
  const minifigs: Counts = new Map()
  for (const { ownerId, heldId, quantity } of holdings) {
    addCount(minifigs, heldId, quantity * (sets.get(ownerId) ?? 0))
  }
  return { sets, minifigs }
}

/** Everything in one box, with the contents of any sets packed inside it. */
export async function readSetContents(db: Database, setNumber: string): Promise<SetContents> {
  const { sets, minifigs } = await countPackedContents(db, setNumber)
  const owners = new Map([...sets, ...minifigs])
  const parts = await listPartLines(db, [...owners.keys()])
  for (const line of parts) line.quantity *= owners.get(line.ownerId) ?? 0
  return { minifigs, parts }
}

/** How many of a minifigure each set holds, bundles of those sets included. */
export async function countMinifigInSets(db: Database, figId: string): Promise<Counts> {
  const holdings = await listHoldings(db, 'minifigs', 'heldId', [figId])
  return followNesting(db, new Map(holdings.map((each) => [each.ownerId, each.quantity])), 'heldId')
}
