import type { Database } from '../db/database'

/** The sets on sale, from `sinceYear` on, or in the user's lists, each with its barcodes. */
export async function findIndexedBarcodes(
  db: Database,
  userId: string,
  sinceYear: number,
): Promise<Map<string, string[]>> {
  const owned = db
    .selectFrom('owned_items')
    .select('set_number')
    .where('user_id', '=', userId)
    .where('deleted_at', 'is', null)
  const watched = db.selectFrom('watches').select('set_number').where('user_id', '=', userId)
  const rows = await db
    .selectFrom('sets')
    .leftJoin('set_barcodes', 'set_barcodes.set_number', 'sets.set_number')
    .select(['sets.set_number', 'ean13'])
    .where((eb) =>
      eb.or([
        eb('status', 'in', ['available', 'retiring_soon']),
        eb('year', '>=', sinceYear),
        eb('sets.set_number', 'in', owned),
        eb('sets.set_number', 'in', watched),
      ]),
    )
    .execute()

  const barcodes = new Map<string, string[]>()
  for (const { set_number, ean13 } of rows) {
    const known = barcodes.get(set_number) ?? []
    barcodes.set(set_number, ean13 === null ? known : [...known, ean13])
  }
  return barcodes
}
