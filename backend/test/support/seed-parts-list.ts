/** Gives 10300-1 a parts list of red bricks: part "3001" is "Brick 1", and so on, one per quantity. */
export async function seedPartsList(db, quantities) {
  const partId = (index) => String(3001 + index)
  await db.insertInto('colors').values({ color_id: 4, name: 'Red' }).execute()
  await db
    .insertInto('inventories')
    .values({ inventory_id: 1, owner_id: '10300-1', version: 1 })
    .execute()
  await db
    .insertInto('parts')
    .values(quantities.map((_, index) => ({ part_id: partId(index), name: `Brick ${index + 1}` })))
    .execute()
  await db
    .insertInto('inventory_parts')
    .values(
      quantities.map((quantity, index) => ({
        inventory_id: 1,
        part_id: partId(index),
        color_id: 4,
        quantity,
      })),
    )
    .execute()
}
