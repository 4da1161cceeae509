import { bareSetNumber, normaliseSetNumber } from '@set-tracker/domain'
import MiniSearch from 'minisearch'
import type { Database } from '../db/database'
import { readRevision } from '../repositories/revisions'

/** Shorter words are one typo away from too many others. */
const FORGIVING_WORD = /^\p{L}{5,}$/u
const TYPOS_PER_LETTER = 0.2
const MAX_WORDS = 12
/** People type the brand first, and few names hold it. */
const LEADING_BRAND = /^\s*lego\s+(?=\S)/i

export interface Named {
  id: string
  name: string
  theme?: string | null
  pieces?: number | null
}

export interface Matches<Entry> {
  /** Entries whose number is the one typed, or a variant of it. */
  byNumber: Entry[]
  /** The rest, best first. */
  byName: Entry[]
}

export interface NameIndex<Entry> {
  entries: readonly Entry[]
  /** Blank text matches every entry. */
  find: (text: string) => Matches<Entry>
}

/** Lower case, with no accents. */
function fold(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()
}

/** Lets "xwing" meet "X-wing". */
function dropPunctuation(text: string): string {
  return text.replace(/[^\p{L}\p{N}\s]/gu, '')
}

async function buildIndex<Entry extends Named>(entries: Entry[]): Promise<NameIndex<Entry>> {
  const documents = entries.map((entry, position) => ({
    position,
    entry,
    id: entry.id.toLowerCase(),
    number: bareSetNumber(entry.id.toLowerCase()),
    name: entry.name,
    theme: entry.theme,
    plainName: dropPunctuation(fold(entry.name)),
  }))
  const words = new MiniSearch({
    idField: 'position',
    fields: ['name', 'number', 'theme'],
    processTerm: fold,
    searchOptions: {
      combineWith: 'AND',
      prefix: (word) => word.length > 1,
      boost: { theme: 0.3 },
      // Of sets with like names, people more often mean the large one.
      boostDocument: (position: number) => 1 + Math.log10(1 + (entries[position]?.pieces ?? 0)) / 4,
    },
  })
  await words.addAllAsync(documents, { chunkSize: 500 })

  function find(text: string): Matches<Entry> {
    const terms = fold(normaliseSetNumber(text.replace(LEADING_BRAND, ''))).split(/\s+/, MAX_WORDS)
    const typed = terms.join(' ')
    if (typed === '') return { byNumber: [], byName: entries }

    const plain = dropPunctuation(typed)
    const pieces = terms.map((term) => ({ term, plainTerm: dropPunctuation(term) || term }))
    const searchWords = (fuzzy: (word: string) => number | false) =>
      words.search(typed, { fuzzy }).flatMap((hit) => documents[hit.id as number] ?? [])

    const variants = documents
      .filter(({ number }) => number === typed)
      .sort((a, b) => a.id.localeCompare(b.id, 'en', { numeric: true }))
    const byNumber = new Set([...documents.filter(({ id }) => id === typed), ...variants])
    const byWords = searchWords(() => false)
    const byName = new Set([
      ...byWords.filter(({ plainName }) => plainName === plain),
      ...byWords,
      ...documents.filter(({ id, plainName }) =>
        pieces.every(({ term, plainTerm }) => plainName.includes(plainTerm) || id.includes(term)),
      ),
      ...searchWords((word) => FORGIVING_WORD.test(word) && TYPOS_PER_LETTER),
    ])
    return {
      byNumber: [...byNumber].map(({ entry }) => entry),
      byName: [...byName].filter((each) => !byNumber.has(each)).map(({ entry }) => entry),
    }
  }
  return { entries, find }
}

/** An index that is built on first use, and again after the catalogue changes. */
export function liveNameIndex<Entry extends Named>(
  db: Database,
  listEntries: (db: Database) => Promise<Entry[]>,
): () => Promise<NameIndex<Entry>> {
  let current: { revision: number; index: Promise<NameIndex<Entry>> } | null = null
  return async () => {
    const revision = await readRevision(db, 'sets')
    if (current?.revision !== revision) {
      current = { revision, index: listEntries(db).then(buildIndex) }
      current.index.catch(() => (current = null))
    }
    return current.index
  }
}
