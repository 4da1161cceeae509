import { normaliseSetNumber } from '@set-tracker/domain'
import type { Database } from '../db/database'
import { listSetNumbers } from '../repositories/set-facts'

/** Sources differ in letter case (802A-1, 802a-1). The spelling that came first is kept. */
export class SetNumbers {
  private readonly spellings = new Map<string, string>()
  /** The sets that are in the catalogue. */
  readonly listed = new Set<string>()

  async load(db: Database): Promise<void> {
    for (const setNumber of await listSetNumbers(db, 'sets')) this.listed.add(this.claim(setNumber))
    for (const setNumber of await listSetNumbers(db, 'set_facts')) this.claim(setNumber)
  }

  spell(setNumber: string): string {
    return this.spellings.get(normaliseSetNumber(setNumber)) ?? setNumber
  }

  claim(setNumber: string): string {
    const spelling = this.spell(setNumber)
    this.spellings.set(normaliseSetNumber(setNumber), spelling)
    return spelling
  }
}
