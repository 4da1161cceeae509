import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { readdir } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { readSpelledDate } from './table/spelled-date'

const TABLE_FILE = /^[^.].*\.(csv|tsv)(\.gz)?$/i
const DATE_IN_NAME = /(?<!\d)20\d\d([-_.]?)\d\d\1\d\d(?!\d)/

export interface ImportFile {
  path: string
  /** The name that reports use and a date is looked for in, where it is not the path's. */
  name?: string
  /** The `Last-Modified` of the address that the file came from. */
  lastModified?: Date | null
}

export function fileName(file: ImportFile): string {
  return file.name ?? basename(file.path)
}

/** A folder gives its tables. Any other path stands for itself, and is refused later if it must be. */
export async function listImportFiles(paths: readonly string[]): Promise<ImportFile[]> {
  const files = new Set<string>()
  for (const path of paths) {
    const names = (await readdir(path).catch(() => [])).filter((name) => TABLE_FILE.test(name))
    if (names.length === 0) files.add(path)
    for (const name of names.sort()) files.add(join(path, name))
  }
  return [...files].map((path) => ({ path }))
}

/** The instant of the prices whose rows have no date. A file's own time on disk proves nothing. */
export function pricedAt(file: ImportFile, asOf: string | undefined): string | null {
  const named = readSpelledDate(
    asOf ?? DATE_IN_NAME.exec(fileName(file))?.[0].replaceAll('_', '-') ?? '',
  )
  return named.kind === 'date' ? named.instant : (file.lastModified?.toISOString() ?? null)
}

/** Null when a file cannot be read. */
export async function fingerprint(
  files: readonly ImportFile[],
  settings: unknown,
): Promise<string | null> {
  const hash = createHash('sha256').update(JSON.stringify(settings))
  try {
    for (const file of files) {
      hash.update(JSON.stringify([fileName(file), file.lastModified]))
      for await (const chunk of createReadStream(file.path)) hash.update(chunk as Buffer)
    }
  } catch {
    return null
  }
  return hash.digest('hex')
}
