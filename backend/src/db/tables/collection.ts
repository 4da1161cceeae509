import type { ItemCondition } from '@set-tracker/domain'
import type { Generated } from 'kysely'

export interface OwnedItemRow {
  id: string
  user_id: string
  set_number: string
  condition: ItemCondition
  quantity: number
  purchase_price_minor: number | null
  currency: string
  purchase_date: string | null
  notes: string
  created_at: string
  updated_at: string
  /** A deleted item keeps its row, so that an earlier edit cannot bring it back. */
  deleted_at: string | null
  /** The device that made the standing write, and that edit's number there. */
  last_device_id: string | null
  last_sequence: number | null
}

export interface InventoryProgressRow {
  owned_item_id: string
  part_id: string
  color: string
  found_qty: number
  /** When the standing count was made, and by which edit, as for an item. */
  updated_at: string
  last_device_id: string | null
  last_sequence: number | null
}

export interface CollectionTables {
  /** A trigger gives `version` a new random value at every write. */
  owned_items: OwnedItemRow & { version: Generated<number> }
  inventory_progress: InventoryProgressRow
}
