import { MINUTE_MS, readBarcode, type SetDetail } from '@set-tracker/domain'
import { LRUCache } from 'lru-cache'
import { invalidRequest, notFound } from '../core/errors'
import type { Database } from '../db/database'
import { readCatalogueRevision } from '../repositories/revisions'
import { listBarcodeHolders } from '../repositories/sets'
import { type DetailRequest, readSetDetails, unknownSet } from './set-detail'
import { sharingReads } from './shared-reads'

const CACHE_BYTES = 32_000_000
const BYTES_BESIDE_JSON = 600

/** A detail that is ready to send, with what a price refresh needs to know of it. */
export interface FoundSet extends Pick<SetDetail, 'setNumber' | 'quotes'> {
  json: string
}

/** `currency` is the user's setting, which picks the retail price and the part-out value. */
export interface SetLookUp {
  byNumber: (setNumber: string, currency: string) => Promise<FoundSet>
  byBarcode: (code: string, currency: string) => Promise<FoundSet[]>
}

function ean13Of(code: string): string {
  const reading = readBarcode(code)
  if (reading.kind === 'unsupported') {
    throw invalidRequest('Use a barcode of 12 or 13 digits (UPC-A or EAN-13).')
  }
  if (reading.kind === 'wrong-check-digit') {
    throw invalidRequest('That barcode has a typo: its last digit does not match the rest.')
  }
  return reading.ean13
}

function toFoundSet(detail: SetDetail): FoundSet {
  return { setNumber: detail.setNumber, quotes: detail.quotes, json: JSON.stringify(detail) }
}

/**
 * Every look-up reads the catalogue's revision, which moves with each import and with any write to
 * a set or its prices, by hand too. An answer is kept while the revision that it was read at stands.
 */
export function setLookUp(db: Database): SetLookUp {
  const readRevision = sharingReads(async (calls: readonly string[]) => {
    const revision = await readCatalogueRevision(db)
    return calls.map(() => revision)
  })
  const readHolders = sharingReads((codes: readonly string[]) => listBarcodeHolders(db, codes))
  const readDetail = sharingReads((wanted: readonly DetailRequest[]) => readSetDetails(db, wanted))
  const answers = new LRUCache<string, { revision: number; sets: FoundSet[] }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ sets }) =>
      sets.reduce((sum, { json }) => sum + json.length, BYTES_BESIDE_JSON),
    // A review or an inventory that is edited by hand moves no revision.
    ttl: MINUTE_MS,
  })

  async function answer(
    question: string,
    currency: string,
    findSetNumbers: () => string[] | Promise<string[]>,
  ): Promise<FoundSet[]> {
    const key = currency + question
    const revision = await readRevision(key)
    const kept = answers.get(key)
    if (kept?.revision === revision) return kept.sets
    const reads = (await findSetNumbers()).map((setNumber) => readDetail({ setNumber, currency }))
    const sets = (await Promise.all(reads)).filter((set) => set !== null).map(toFoundSet)
    answers.set(key, { revision, sets })
    return sets
  }

  return {
    async byNumber(setNumber, currency) {
      const [set] = await answer(`number ${setNumber}`, currency, () => [setNumber])
      if (!set) throw unknownSet()
      return set
    },
    async byBarcode(code, currency) {
      const ean13 = ean13Of(code)
      const sets = await answer(`barcode ${ean13}`, currency, () => readHolders(ean13))
      if (sets.length === 0) throw notFound('No set in the catalogue has that barcode.')
      return sets
    },
  }
}
