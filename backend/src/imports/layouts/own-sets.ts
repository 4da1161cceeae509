import { setStatusSchema } from '@set-tracker/domain'
import { compile } from 'html-to-text'
import { sha256 } from '../../core/sha256'
import type { ReviewRow } from '../../db/tables/catalogue'
import { upsertRows } from '../../repositories/upsert'
import type { Row } from '../table/row'
import { readBarcodes, readCurrency, readId, readImageUrl, readKnownSet, readPrice } from './cells'
import type { Layout } from './layout'
import { type FactsEntry, writeFacts } from './write-facts'

const MAX_RATING = 5
const ANY_FACT = [
  'name',
  'theme',
  'year',
  'pieces',
  'minifigCount',
  'retailPrice',
  'barcodes',
  'imageUrl',
  'status',
  'inStock',
  'exitDate',
]
/** With one of these, the file is a faulty list of prices or reviews, or someone's collection. */
const NOT_A_FACT = ['condition', 'rating']

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'paragraph' })),
  ],
})

function toPlainText(html: string): string {
  return htmlToText(html.replace(/\r\n?/g, '\n'))
    .replaceAll('\u00a0', ' ')
    .replace(/\n\s*\n/g, '\n\n')
    .trim()
}

function readRetailPrices(row: Row): Record<string, number> {
  if (row.text('retailPrice') === null) return {}
  const currency = row.text('currency') === null ? 'USD' : readCurrency(row)
  const minor = readPrice(row, 'retailPrice', currency)
  return minor === null ? {} : { [currency]: minor }
}

export const setFactsLayout: Layout<FactsEntry> = {
  label: 'set facts',
  matches: (header) => header.hasAll('setNumber', ANY_FACT) && !header.hasAll(NOT_A_FACT),
  isCatalogue: (header) => header.hasAll('name'),
  amountColumns: ['retailPrice'],
  dateColumns: ['exitDate'],
  read(row, file) {
    const inStock = row.flag('inStock')
    return {
      line: row.line,
      setNumber: readId(row, 'setNumber'),
      facts: {
        name: row.singleLine('name'),
        theme: row.singleLine('theme'),
        year: row.integer('year') || null,
        pieces: row.integer('pieces') || null,
        minifigCount: row.integer('minifigCount'),
        imageUrl: readImageUrl(row, 'imageUrl'),
        status: row.choice('status', setStatusSchema.options),
        inStock: inStock === null ? null : inStock ? 1 : 0,
        exitDate: row.date('exitDate')?.date ?? null,
        retailPrices: readRetailPrices(row),
        barcodes: readBarcodes(row, 'barcodes', file),
      },
    }
  },
  write: (transaction, entries, file) => writeFacts(transaction, 'own', entries, file),
}

export const reviewsLayout: Layout<ReviewRow> = {
  label: 'reviews',
  matches: (header) => header.hasAll('setNumber', 'rating', 'text'),
  dateColumns: ['postedAt'],
  read(row, file) {
    const rating = row.integer('rating') || null
    if (rating && rating > MAX_RATING) throw row.wrong('rating', `is above ${MAX_RATING}`)
    const text = toPlainText(row.text('text') ?? '')
    if (text === '' && rating === null) row.missing('text')
    const review = {
      rating,
      text,
      source: row.singleLine('source'),
      posted_at: row.date('postedAt')?.instant ?? null,
      set_number: readKnownSet(row, file),
    }
    // An id made from the content keeps a second import from adding the review again.
    const id = sha256(JSON.stringify(review)).slice(0, 32)
    return { id, ...review }
  },
  write: (transaction, reviews) => upsertRows(transaction, 'reviews', reviews),
}
