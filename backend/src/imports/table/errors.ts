/** The file as a whole cannot be read. */
export class TableError extends Error {}

/** One row cannot be read; the others still can. */
export class RowError extends Error {}
