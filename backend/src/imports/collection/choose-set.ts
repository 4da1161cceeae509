import { bareSetNumber, type ImportOptions, type NamedSet } from '@set-tracker/domain'
import { RowError } from '../table/errors'
import type { Line } from './line'
import { readSetCell, type SetCatalogue, settleVariant } from './set-catalogue'

const VARIANTS_NAMED = 3
// What a spreadsheet makes of 6848-1: "Jan-48", "01/01/6848" or "6848-01-01".
const TURNED_INTO_A_DATE = /^(\p{L}{3}[- ]\d{2,4}|\d\d?[./]\d\d?[./]\d{4}|\d{4}-\d\d-01)$/u

/** A line whose number has several variants, and nothing to tell which it means. */
export class OpenVariantError extends RowError {
  constructor(
    readonly variantsOf: string,
    variants: readonly NamedSet[],
  ) {
    const named = variants.slice(0, VARIANTS_NAMED).map((set) => `${set.setNumber} ${set.name}`)
    const others = variants.length - named.length
    const list = named.join(', ') + (others > 0 ? ` and ${others} more` : '')
    super(
      `${variantsOf} has ${variants.length} variants: ${list}. Choose one, or write it in full.`,
    )
  }
}

function findSets(line: Line, sets: SetCatalogue): NamedSet[] {
  const cell = line.text('setNumber')
  if (cell === null) throw new RowError('The line has no set number.')
  const variant = line.count('variant')
  const { number } = readSetCell(cell)
  const needsVariant = variant !== null && !number.endsWith(`-${variant}`)
  const found = needsVariant ? sets.find(`${number}-${variant}`) : sets.findCell(cell)
  if (found.length > 0) return found
  if (TURNED_INTO_A_DATE.test(cell)) {
    throw line.wrong(
      'setNumber',
      'was turned into a date: format that column as text and retype it',
    )
  }
  throw line.wrong(
    'setNumber',
    `${needsVariant ? `with variant ${variant} ` : ''}is not in the catalogue`,
  )
}

/** The line's set. `variantsOf` is its bare number where that could mean other sets too. */
export function chooseSet(
  line: Line,
  sets: SetCatalogue,
  options: ImportOptions,
): { set: NamedSet; variantsOf?: string } {
  const variants = findSets(line, sets)
  const [first] = variants as [NamedSet]
  if (variants.length === 1) return { set: first }

  const variantsOf = bareSetNumber(first.setNumber)
  const chosen = options.variants?.[line.row.line]
  const name = line.text('name') ?? readSetCell(line.text('setNumber') ?? '').name ?? null
  const set =
    variants.find(({ setNumber }) => setNumber === chosen) ??
    settleVariant(variants, name, Number(line.text('year')) || null) ??
    (options.otherVariants === 'first' ? first : undefined)
  if (!set) throw new OpenVariantError(variantsOf, variants)
  return { set, variantsOf }
}
