import { z } from 'zod'
import { currencySchema, listOf, textSchema } from './common'
import type { Endpoint } from './endpoint'
import { itemConditionSchema, ownedItemFieldsSchema, totalSchema } from './owned-items'

export const MAX_SPREADSHEET_BYTES = 5 * 2 ** 20
export const SPREADSHEET_TOO_LARGE = 'A file can be at most 5 MB. Split it, and import each part.'

export function exportFileName(date: string): string {
  return `collection-${date}.csv`
}

/** What a column can hold, and what that is called in messages and on screens. */
export const IMPORT_FIELD_LABELS = {
  setNumber: 'Set number',
  variant: 'Variant',
  name: 'Name',
  year: 'Release year',
  quantity: 'Quantity',
  quantityNew: 'Quantity new',
  quantityUsed: 'Quantity used',
  owned: 'Owned',
  sold: 'Sold',
  condition: 'Condition',
  price: 'Price each',
  totalPrice: 'Total paid',
  currency: 'Currency',
  date: 'Purchase date',
  notes: 'Notes',
} as const
export type ImportField = keyof typeof IMPORT_FIELD_LABELS
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[]

/** Each field's column, counted from 1. 0 means none. */
const columnNumbersSchema = z.partialRecord(
  z.enum(IMPORT_FIELDS),
  z.coerce.number<string | number>('A column is a number, counted from 1.').int().min(0),
  `The columns to choose are ${IMPORT_FIELDS.join(', ')}.`,
)
export type ColumnNumbers = z.infer<typeof columnNumbersSchema>

/** "price:4,date:0": how a record travels in a query. */
export function formatPairs(pairs: Record<string, string | number>): string {
  return Object.entries(pairs)
    .map((pair) => pair.join(':'))
    .join(',')
}

const pairsSchema = z
  .string()
  .regex(/^(\w+:[^,:]+(,|$))*$/, 'Write choices as name:value, with commas between them.')
  .transform((text) => {
    const pairs = text.split(',').filter(Boolean)
    return Object.fromEntries(pairs.map((pair) => pair.split(':') as [string, string]))
  })

const dateOrderSchema = z.enum(['day-first', 'month-first'], 'Use day-first or month-first.')
const decimalMarkSchema = z.enum(['.', ','], 'The decimal mark is a point or a comma.')

export const importOptionsSchema = z.object({
  preview: z.stringbool('preview is true or false.').optional(),
  id: z.uuid('The id must be a uuid.').optional().describe('Repeating an id adds nothing'),
  name: textSchema(255, "The file's name").optional(),
  columns: pairsSchema
    .transform((pairs): z.input<typeof columnNumbersSchema> => pairs)
    .pipe(columnNumbersSchema)
    .optional()
    .describe('Fields and their columns, as price:4,date:0'),
  dateOrder: dateOrderSchema.optional(),
  decimalMark: decimalMarkSchema.optional(),
  condition: itemConditionSchema.optional().describe('For lines that give none'),
  currency: currencySchema.optional().describe('For prices that name none'),
  variants: pairsSchema.optional().describe('Lines and their sets, as 12:6848-2'),
  otherVariants: z.literal('first', 'otherVariants can only be first.').optional(),
  duplicates: z.enum(['skip', 'add'], 'duplicates is skip or add.').optional(),
})
export type ImportOptions = z.infer<typeof importOptionsSchema>

const lineReportSchema = z.object({ line: z.int(), reason: z.string() })
export type LineReport = z.infer<typeof lineReportSchema>

/** Set on a line whose number has several variants: a key of the preview's `variants`. */
const variantsOf = z.string().optional()

const skippedLineSchema = lineReportSchema.extend({ variantsOf })
export type SkippedLine = z.infer<typeof skippedLineSchema>

const namedSetSchema = z.object({
  setNumber: z.string(),
  name: z.string(),
  year: z.int().nullable(),
})
export type NamedSet = z.infer<typeof namedSetSchema>

const importedItemSchema = ownedItemFieldsSchema.extend({
  line: z.int(),
  name: z.string(),
  variantsOf,
})
export type ImportedItem = z.infer<typeof importedItemSchema>

const pastImportSchema = z.object({
  id: z.uuid(),
  name: z.string().nullable(),
  importedAt: z.iso.datetime(),
  /** Its items that are still in the collection. */
  itemCount: z.int(),
})
export type PastImport = z.infer<typeof pastImportSchema>

/** Null where nothing in the file depends on it; `chosen` is null until something settles it. */
function habitSchema<Habit extends z.ZodType>(habit: Habit) {
  return z.object({ example: z.string(), chosen: habit.nullable() }).nullable()
}

const fileReadingSchema = z.object({
  columns: z.array(z.object({ name: z.string(), example: z.string() })),
  fields: columnNumbersSchema,
  dateOrder: habitSchema(dateOrderSchema),
  decimalMark: habitSchema(decimalMarkSchema),
  /** Of prices that name none. */
  currency: z.string(),
  linesWithoutCondition: z.int(),
  variants: z.record(z.string(), z.array(namedSetSchema)),
})
export type FileReading = z.infer<typeof fileReadingSchema>

const importPreviewSchema = fileReadingSchema.extend({
  items: z.array(importedItemSchema),
  totals: z.array(totalSchema.pick({ currency: true, value: true, cost: true })),
  /** Lines that equal an item in the collection. */
  duplicateLines: z.int(),
  /** An earlier import of the same file. */
  repeatOf: pastImportSchema.nullable(),
})
export type ImportPreview = z.infer<typeof importPreviewSchema>

const importReplySchema = z.object({
  added: z.int(),
  skipped: z.array(skippedLineSchema),
  warnings: z.array(lineReportSchema),
  /** Names the import for an undo. Null where nothing was saved. */
  id: z.uuid().nullable(),
  preview: importPreviewSchema.optional(),
})
export type ImportReply = z.infer<typeof importReplySchema>

export const spreadsheetApi = {
  importCollection: {
    method: 'POST',
    path: '/owned-items/import',
    summary: "Add a spreadsheet's rows to the collection, all at once or not at all",
    upload: 'text/csv',
    query: importOptionsSchema,
    reply: importReplySchema,
  },
  listImports: {
    method: 'GET',
    path: '/owned-items/imports',
    summary: 'The imports that can be undone, newest first',
    reply: listOf(pastImportSchema),
  },
  undoImport: {
    method: 'DELETE',
    path: '/owned-items/imports/:id',
    summary: 'Delete the items that an import added',
    params: z.object({ id: z.uuid('The id must be a uuid.') }),
  },
  exportCollection: {
    method: 'GET',
    path: '/owned-items/export',
    summary: 'The collection with values and gains, as CSV that the import reads back',
    download: 'text/csv',
  },
} as const satisfies Record<string, Endpoint>
