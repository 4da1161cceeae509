import { SAMPLE_SOURCE } from '@set-tracker/domain'
import type { Database } from '../db/database'

/** Marks made-up minifigures and parts. Made-up inventories and colours have ids below the next. */
export const SAMPLE_ID_PREFIX = 'sample-'
export const SAMPLE_IDS_BELOW = -1000

const MINIFIGS = [
  { name: 'Inventor', cents: 1450, sets: ['10300-1'] },
  { name: 'Time Traveller', cents: 1275, sets: ['10300-1'] },
  { name: 'Firefighter', cents: 320, sets: ['60393-1', '76178-1'] },
  { name: 'Star Pilot', cents: 980, sets: ['75301-1', '75355-1', '75313-1'] },
  { name: 'Castle Guard', cents: 760, sets: ['10305-1', '21325-1', '31120-1'] },
]
// A part has no source to credit, so its name says that it is made up.
const PARTS = ['Sample brick', 'Sample plate', 'Sample tile', 'Sample slope']
const COLORS = ['Black', 'Red', 'Light Grey']
const SETS_WITH_PARTS = ['10300-1', '60393-1', '75301-1']

const owners = [...new Set([...SETS_WITH_PARTS, ...MINIFIGS.flatMap(({ sets }) => sets)])]
const sampleId = (index: number): number => SAMPLE_IDS_BELOW - 1 - index
const inventoryOf = (setNumber: string): number => sampleId(owners.indexOf(setNumber))

export async function writeSampleInventories(db: Database): Promise<void> {
  await db
    .insertInto('inventories')
    .values(
      owners.map((owner_id) => ({ inventory_id: inventoryOf(owner_id), owner_id, version: 1 })),
    )
    .execute()

  for (const [index, { name, cents, sets }] of MINIFIGS.entries()) {
    const fig_id = `${SAMPLE_ID_PREFIX}fig-${index + 1}`
    await db.insertInto('minifigs').values({ fig_id, name }).execute()
    await db
      .insertInto('minifig_values')
      .values({ fig_id, currency: 'USD', value_minor: cents, source: SAMPLE_SOURCE })
      .execute()
    await db
      .insertInto('inventory_minifigs')
      .values(sets.map((set) => ({ inventory_id: inventoryOf(set), fig_id, quantity: 1 })))
      .execute()
  }

  const parts = PARTS.map((name, index) => ({
    part_id: `${SAMPLE_ID_PREFIX}${index + 1}`,
    name,
  }))
  const colors = COLORS.map((name, index) => ({ color_id: sampleId(index), name }))
  const lines = parts.flatMap(({ part_id }) =>
    colors.map(({ color_id }) => ({ part_id, color_id })),
  )
  await db.insertInto('parts').values(parts).execute()
  await db.insertInto('colors').values(colors).execute()
  for (const setNumber of SETS_WITH_PARTS) {
    const inventory_id = inventoryOf(setNumber)
    await db
      .insertInto('inventory_parts')
      .values(
        lines.map((line, index) => ({ ...line, inventory_id, quantity: 2 + ((index * 5) % 13) })),
      )
      .execute()
  }
}
