export interface MinifigRow {
  fig_id: string
  name: string
  pieces: number | null
  image_url: string | null
}

export interface PartRow {
  part_id: string
  name: string
}

export interface ColorRow {
  color_id: number
  name: string
}

export interface InventoryRow {
  inventory_id: number
  /** A set number or a minifigure id. The lowest version is the one that counts. */
  owner_id: string
  version: number
}

interface InventoryLine {
  inventory_id: number
  quantity: number
}

/** Spares are left out. */
export interface InventoryPartRow extends InventoryLine {
  part_id: string
  color_id: number
  image_url: string | null
}

export interface InventoryMinifigRow extends InventoryLine {
  fig_id: string
}

export interface InventorySetRow extends InventoryLine {
  set_number: string
}

export interface InventoriesTables {
  minifigs: MinifigRow
  parts: PartRow
  colors: ColorRow
  inventories: InventoryRow
  inventory_parts: InventoryPartRow
  inventory_minifigs: InventoryMinifigRow
  inventory_sets: InventorySetRow
}
