import { sql } from 'kysely'
import { type Migration, required } from './migration'

/** The columns of each table that search knows, with its key first. */
const SEARCHED = {
  sets: ['set_number', 'name', 'theme', 'year', 'pieces', 'status', 'is_merchandise'],
  minifigs: ['fig_id', 'name'],
}

/** Moves a row's note to the end of the list, so that the list has one note a row. */
function noteChange(table: string, id: string): string {
  return `
    delete from search_changes where subject = '${table}' and id = ${id};
    insert into search_changes (subject, id) values ('${table}', ${id});`
}

function sqliteTriggers(table: string, columns: string[]): string[] {
  const noteOld = noteChange(table, `old.${columns[0]}`)
  const noteNew = noteChange(table, `new.${columns[0]}`)
  return [
    `create trigger note_${table}_insert after insert on ${table} begin ${noteNew} end`,
    `create trigger note_${table}_delete after delete on ${table} begin ${noteOld} end`,
    `create trigger note_${table}_update after update of ${columns.join()} on ${table}
     begin ${noteNew} end`,
  ]
}

/** Writers take turns on the imports' own lock, so that notes commit in the order of their numbers. */
const POSTGRES_TURN = `
  create function wait_for_catalogue_turn() returns trigger language plpgsql as $$ begin
    insert into revisions values ('sets', 1)
    on conflict (subject) do update set revision = revisions.revision;
    return null;
  end $$`

function postgresTriggers(table: string, columns: string[]): string[] {
  const events = `insert or delete or update of ${columns.join()} on ${table}`
  const id = `coalesce(new.${columns[0]}, old.${columns[0]})`
  return [
    `create trigger wait_for_turn before ${events} execute function wait_for_catalogue_turn()`,
    `create function note_${table}_change() returns trigger language plpgsql
     as $$ begin ${noteChange(table, id)} return null; end $$`,
    `create trigger note_change after ${events}
     for each row execute function note_${table}_change()`,
  ]
}

/** Triggers see every writer, so a server's search index can follow by reading only what changed. */
export const createSearchChanges: Migration = async (db, engine) => {
  const isSqlite = engine === 'sqlite'
  await db.schema
    .createTable('search_changes')
    .addColumn('sequence', isSqlite ? 'integer' : 'bigserial', (column) =>
      isSqlite ? column.primaryKey().autoIncrement() : column.primaryKey(),
    )
    .addColumn('subject', 'text', required)
    .addColumn('id', 'text', required)
    .addUniqueConstraint('search_changes_key', ['id', 'subject'])
    .execute()

  const statements = Object.entries(SEARCHED).flatMap(([table, columns]) => [
    `insert into search_changes (subject, id) select '${table}', ${columns[0]} from ${table}`,
    ...(isSqlite ? sqliteTriggers : postgresTriggers)(table, columns),
  ])
  for (const statement of isSqlite ? statements : [POSTGRES_TURN, ...statements]) {
    await sql.raw(statement).execute(db)
  }

  await db.schema.createIndex('sets_by_status').on('sets').column('status').execute()
}
