/** A column's name, or the names that it goes by. */
export type Column = string | readonly string[]

function comparable(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')
}

export function columnLabel(column: Column): string {
  return typeof column === 'string' ? column : (column[0] ?? '')
}

/** Finds columns whatever their letter case, spacing and punctuation. */
export class Header {
  private readonly keys: string[]
  private readonly positions = new Map<Column, number>()

  constructor(readonly names: readonly string[]) {
    this.keys = names.map(comparable)
  }

  /** -1 where there is no such column. */
  position(column: Column): number {
    let position = this.positions.get(column)
    if (position === undefined) {
      const found = [column].flat().map((name) => this.keys.indexOf(comparable(name)))
      position = found.find((index) => index >= 0) ?? -1
      this.positions.set(column, position)
    }
    return position
  }

  hasAll(...columns: Column[]): boolean {
    return columns.every((column) => this.position(column) >= 0)
  }
}
