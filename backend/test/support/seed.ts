import { toMinor } from '@set-tracker/domain'
import { bumpRevision } from '../../src/repositories/revisions'

/** Writes a quote straight to the table of newest quotes. */
export async function seedQuote(
  db,
  {
    setNumber = '10300-1',
    condition = 'new',
    price,
    currency = 'USD',
    fetchedAt = new Date().toISOString(),
  },
) {
  const figures = { price_minor: toMinor(price, currency), fetched_at: fetchedAt }
  await db
    .insertInto('price_quotes')
    .values({ set_number: setNumber, condition, currency, source: 'Test prices', ...figures })
    .onConflict((conflict) =>
      conflict.columns(['set_number', 'condition', 'currency']).doUpdateSet(figures),
    )
    .execute()
  await bumpRevision(db, 'prices')
}

/** Writes a set straight to the catalogue. Fields in snake case are columns of `sets`. */
export async function seedSet(
  db,
  { setNumber = '10300-1', newPrice, usedPrice, retailPrice, barcodes = [], ...columns } = {},
) {
  const set_number = setNumber
  await db
    .insertInto('sets')
    .values({
      set_number,
      name: 'Back to the Future Time Machine',
      theme: 'Icons',
      year: 2022,
      updated_at: new Date().toISOString(),
      ...columns,
    })
    .execute()
  for (const ean13 of barcodes)
    await db.insertInto('set_barcodes').values({ ean13, set_number }).execute()
  if (retailPrice) {
    await db
      .insertInto('retail_prices')
      .values({ set_number, currency: 'USD', price_minor: toMinor(retailPrice, 'USD') })
      .execute()
  }
  if (newPrice) await seedQuote(db, { setNumber, price: newPrice })
  if (usedPrice) await seedQuote(db, { setNumber, condition: 'used', price: usedPrice })
  await bumpRevision(db, 'sets')
}
