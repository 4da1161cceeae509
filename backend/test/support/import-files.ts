import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { listImportFiles } from '../../src/imports/import-file'
import { importFiles } from '../../src/services/catalogue-import'
import { scratchFolder } from './scratch'
import { testContext } from './test-app'

/** A new folder that holds the files given, by name. */
export function folderOf(files) {
  const folder = scratchFolder()
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content)
  return folder
}

/** An empty database on 1 September 2026, with ways to import into it and to read it. */
export async function testImporter() {
  const context = await testContext()
  context.now = () => new Date('2026-09-01T12:00:00Z')
  return {
    context,
    db: context.db,
    run: async (files, options) =>
      importFiles(context, await listImportFiles([folderOf(files)]), options),
    rows: (table, order = 'set_number') =>
      context.db.selectFrom(table).selectAll().orderBy(order).execute(),
  }
}
