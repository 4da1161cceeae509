import { type SetSummary, toAmount, toAmountOrNull } from '@set-tracker/domain'
import { inBatches } from '../db/batches'
import type { Database } from '../db/database'

/** The sets named, with their prices, by set number. Unknown numbers are left out. */
export async function findSetSummaries(
  db: Database,
  setNumbers: Iterable<string>,
): Promise<Map<string, SetSummary>> {
  const summaries = new Map<string, SetSummary>()
  for (const batch of inBatches([...new Set(setNumbers)])) {
    const [sets, retailPrices, quotes] = await Promise.all([
      db
        .selectFrom('sets')
        .select([
          'set_number as setNumber',
          'name',
          'theme',
          'year',
          'pieces',
          'image_url as imageUrl',
          'status',
        ])
        .where('set_number', 'in', batch)
        .execute(),
      db
        .selectFrom('retail_prices')
        .selectAll()
        .where('set_number', 'in', batch)
        .orderBy('set_number')
        .orderBy('currency')
        .execute(),
      db
        .selectFrom('price_quotes')
        .selectAll()
        .where('set_number', 'in', batch)
        .orderBy('set_number')
        .orderBy('condition')
        .orderBy('currency')
        .execute(),
    ])
    for (const set of sets) summaries.set(set.setNumber, { ...set, retailPrices: [], quotes: [] })
    for (const { set_number, price_minor, currency } of retailPrices) {
      summaries
        .get(set_number)
        ?.retailPrices.push({ price: toAmount(price_minor, currency), currency })
    }
    for (const quote of quotes) {
      summaries.get(quote.set_number)?.quotes.push({
        condition: quote.condition,
        price: toAmount(quote.price_minor, quote.currency),
        partOutValue: toAmountOrNull(quote.part_out_minor, quote.currency),
        currency: quote.currency,
        fetchedAt: quote.fetched_at,
        source: quote.source,
      })
    }
  }
  return summaries
}
