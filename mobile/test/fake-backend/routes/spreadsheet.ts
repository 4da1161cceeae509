import { spreadsheetApi } from '@set-tracker/domain'

export default function spreadsheetRoutes(backend) {
  backend.imports = []
  /** What reading the file gives, for the options sent. The real reading is tested on the server. */
  backend.readSpreadsheet = () => ({})

  backend.serve(spreadsheetApi.importCollection, ({ query }) => {
    const { items = [], skipped = [], ...reading } = backend.readSpreadsheet(query)
    const reply = { added: items.length, skipped, warnings: [], id: query.id ?? null }
    if (query.preview) {
      const plain = { columns: [], fields: {}, dateOrder: null, decimalMark: null, variants: {} }
      const unseen = { linesWithoutCondition: 0, duplicateLines: 0, repeatOf: null }
      const preview = { ...plain, ...unseen, currency: 'USD', totals: [], items, ...reading }
      return { ...reply, preview }
    }
    const { id, name } = query
    const added = items.map((item) => backend.own(item))
    const importedAt = new Date().toISOString()
    backend.imports.unshift({ id, name, importedAt, itemCount: added.length, added })
    return reply
  })
  backend.serve(spreadsheetApi.listImports, () => ({ items: backend.imports }))
  backend.serve(spreadsheetApi.undoImport, ({ params }) => {
    const { added } = backend.imports.find(({ id }) => id === params.id)
    backend.ownedItems = backend.ownedItems.filter((item) => !added.includes(item))
    backend.imports = backend.imports.filter(({ id }) => id !== params.id)
  })
  backend.serve(spreadsheetApi.exportCollection, () => '\uFEFFSet number\r\n10300-1\r\n')
}
