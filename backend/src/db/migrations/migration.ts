import type { ColumnDefinitionBuilder, Kysely } from 'kysely'

export type Engine = 'sqlite' | 'postgres'

export type Migration = (db: Kysely<unknown>, engine: Engine) => Promise<void>

type Column = ColumnDefinitionBuilder

export const required = (column: Column): Column => column.notNull()

export const primaryKey = (column: Column): Column => column.notNull().primaryKey()

export const zeroByDefault = (column: Column): Column => column.notNull().defaultTo(0)

/** A row that goes when the row it belongs to does. */
export const belongsTo =
  (target: string) =>
  (column: Column): Column =>
    column.notNull().references(target).onDelete('cascade')
