import { sql } from 'kysely'
import { type Migration, zeroByDefault } from './migration'

/** The tables that a collection's value is read from, and the revision that covers each. */
const CATALOGUE_SUBJECTS = { sets: 'sets', retail_prices: 'prices', price_quotes: 'prices' }

/** Small enough for the sum over millions of rows to stay an exact JavaScript number. */
const VERSIONS = 2 ** 32

const bumpRevision = (subject: string): string =>
  `insert into revisions values ('${subject}', 1)
   on conflict (subject) do update set revision = revisions.revision + 1;`

const markSnapshotDue = (row: 'old' | 'new'): string =>
  `update users set is_snapshot_due = 1 where id = ${row}.user_id and is_snapshot_due = 0;`

function sqliteTriggers(): string[] {
  const renewVersion = `update owned_items set version = random() & ${VERSIONS - 1} where id = new.id;`
  return [
    ...Object.entries(CATALOGUE_SUBJECTS).flatMap(([table, subject]) =>
      ['insert', 'update', 'delete'].map(
        (event) =>
          `create trigger revise_${table}_on_${event} after ${event} on ${table}
           begin ${bumpRevision(subject)} end`,
      ),
    ),
    `create trigger track_item_insert after insert on owned_items
     begin ${renewVersion} ${markSnapshotDue('new')} end`,
    `create trigger track_item_update after update on owned_items when new.version = old.version
     begin ${renewVersion} ${markSnapshotDue('new')} end`,
    `create trigger track_item_delete after delete on owned_items
     begin ${markSnapshotDue('old')} end`,
  ]
}

function postgresTriggers(): string[] {
  const trigger = (name: string, timing: string, body: string): string[] => [
    `create function ${name}() returns trigger language plpgsql as $$ begin ${body} end $$`,
    `create trigger ${name} ${timing} execute function ${name}()`,
  ]
  return [
    ...Object.entries(CATALOGUE_SUBJECTS).flatMap(([table, subject]) =>
      trigger(
        `revise_${table}`,
        `before insert or update or delete on ${table} for each statement`,
        `${bumpRevision(subject)} return null;`,
      ),
    ),
    ...trigger(
      'track_item_write',
      'before insert or update on owned_items for each row',
      `new.version = floor(random() * ${VERSIONS}); ${markSnapshotDue('new')} return new;`,
    ),
    ...trigger(
      'track_item_delete',
      'after delete on owned_items for each row',
      `${markSnapshotDue('old')} return null;`,
    ),
  ]
}

/** Triggers see every write, whoever makes it, so caches and snapshots can rely on their marks. */
export const trackChanges: Migration = async (db, engine) => {
  await db.schema
    .alterTable('users')
    .addColumn('is_snapshot_due', 'integer', zeroByDefault)
    .execute()
  await db.schema
    .createIndex('users_by_is_snapshot_due')
    .on('users')
    .columns(['is_snapshot_due'])
    .execute()

  await db.schema.alterTable('owned_items').addColumn('version', 'bigint', zeroByDefault).execute()
  await db.schema.dropIndex('owned_items_by_user_id').execute()
  await db.schema
    .createIndex('owned_items_in_list_order')
    .on('owned_items')
    .columns(['user_id', 'deleted_at', 'created_at', 'id', 'version'])
    .execute()

  const statements = [
    ...(engine === 'sqlite' ? sqliteTriggers() : postgresTriggers()),
    // Has the triggers give each standing item its first version.
    'update owned_items set version = 0',
  ]
  for (const statement of statements) await sql.raw(statement).execute(db)
}
