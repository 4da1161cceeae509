import { normaliseSetNumber } from '@set-tracker/domain'
import type { Database } from '../db/database'
import { listMentionedSetNumbers, listSetNumbers } from '../repositories/set-facts'

/** Sources differ in letter case (802A-1, 802a-1). The spelling that came first is kept. */
export class SetNumbers {
  private readonly spellings = new Map<string, string>()
  /** The sets that are in the catalogue. */
  readonly listed = new Set<string>()

  async load(db: Database): Promise<void> {
    for (const setNumber of await listSetNumbers(db, 'sets')) this.listed.add(this.spell(setNumber))
    for (const setNumber of await listMentionedSetNumbers(db)) this.spell(setNumber)
  }

  spell(setNumber: string): string {
    const key = normaliseSetNumber(setNumber)
    if (!this.spellings.has(key)) this.spellings.set(key, setNumber)
    return this.spellings.get(key) ?? setNumber
  }
}
