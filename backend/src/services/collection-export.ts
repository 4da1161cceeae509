import { type User, valuePortfolio } from '@set-tracker/domain'
import { writeCollection } from '../imports/collection/write-collection'
import { listOwnedItems } from '../repositories/owned-items'
import type { Context } from './context'

export async function exportCollection({ db, now }: Context, user: User): Promise<string> {
  const items = await listOwnedItems(db, user.id)
  return writeCollection(valuePortfolio(items, { currency: user.currency, now: now() }).items)
}
