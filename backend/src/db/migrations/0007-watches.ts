import { type Kysely, sql } from 'kysely'
import {
  belongsTo,
  type Engine,
  type Migration,
  primaryKey,
  required,
  zeroByDefault,
} from './migration'

const BEGAN_RETIRING = `new.status = 'retiring_soon' and coalesce(old.status, '') <> 'retiring_soon'`
const CAME_BACK_IN_STOCK = 'old.in_stock = 0 and new.in_stock = 1'
const MARK_WATCHES_DUE = `
  update watches set is_due = 1
  where set_number = new.set_number and state = 'active' and (
    (type = 'retiring' and ${BEGAN_RETIRING}) or (type = 'restock' and ${CAME_BACK_IN_STOCK})
  );`

/** A trigger sees every change, whoever makes it and however soon it is undone. */
async function createWatchTrigger(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const trigger = `
    create trigger mark_watches_due after update of status, in_stock on sets
    for each row when ((${BEGAN_RETIRING}) or (${CAME_BACK_IN_STOCK}))`
  const statements =
    engine === 'sqlite'
      ? [`${trigger} begin ${MARK_WATCHES_DUE} end`]
      : [
          `create function mark_watches_due() returns trigger language plpgsql
           as $$ begin ${MARK_WATCHES_DUE} return null; end $$`,
          `${trigger} execute function mark_watches_due()`,
        ]
  for (const statement of statements) await sql.raw(statement).execute(db)
}

export const createWatches: Migration = async (db, engine) => {
  await db.schema
    .createTable('watches')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('set_number', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('fired_at', 'text')
    .addColumn('is_due', 'integer', zeroByDefault)
    .execute()
  await db.schema.createIndex('watches_by_is_due').on('watches').columns(['is_due']).execute()
  await db.schema
    .createIndex('watches_by_user_id')
    .on('watches')
    .columns(['user_id', 'set_number', 'type'])
    .unique()
    .execute()
  await db.schema
    .createIndex('watches_by_set_number')
    .on('watches')
    .columns(['set_number'])
    .execute()

  await db.schema
    .createTable('alert_events')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('watch_id', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('sent_at', 'text', required)
    .addColumn('set_number', 'text')
    .addColumn('is_delivered', 'integer', zeroByDefault)
    .addColumn('is_read', 'integer', zeroByDefault)
    .addColumn('mail_due_at', 'text')
    .execute()
  await db.schema
    .createIndex('alert_events_by_mail_due_at')
    .on('alert_events')
    .columns(['mail_due_at'])
    .execute()
  await db.schema
    .createIndex('alert_events_by_user_id')
    .on('alert_events')
    .columns(['user_id', 'sent_at'])
    .execute()

  await createWatchTrigger(db, engine)
}
