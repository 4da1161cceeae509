import { gzipSync } from 'node:zlib'
import { describe, expect, it } from 'vitest'
import { advanceStatuses, statusOn } from '../src/imports/status'
import { readCatalogueRevision } from '../src/repositories/revisions'
import { loadSample } from '../src/sample/load-sample'
import { folderOf, testImporter } from './support/import-files'
import { scratchEnvironment } from './support/scratch'
import { runCommand } from './support/server-process'

const BRICKSET = `Number,Theme,Year,Set name,Minifigs,Pieces,RRP (USD),RRP (GBP),EAN,UPC,Value new (USD),Value used (USD),Exit date
10300-1,Creator,2022,Time Machine,3,1856,169.99,149.99,5702017153186,,169.0549,0.0000,01/12/2025`
const SOURCES = {
  'brickset-2024-06-01.csv': BRICKSET,
  'sets.csv.gz': gzipSync(`set_num,name,year,theme_id,num_parts,img_url
10300-1,Back to the Future Time Machine,2022,2,1872,https://images.example/10300.jpg`),
  'themes.csv': 'id,name,parent_id\n1,Icons,\n2,Vehicles,1',
  'inventories.csv': 'id,version,set_num\n7,2,10300-1\n8,3,10300-1',
  'inventory_minifigs.csv': 'inventory_id,fig_num,quantity\n7,fig-1,2\n8,fig-1,5',
  'facts.csv':
    'setNumber,name,retailPrice,currency,barcodes,exitDate\n10300-1,{?},199.99,USD,673419355681,2026-12-31',
}
const NAMED = { 'named.csv': 'setNumber,name\n10300-1,Time Machine' }

describe('merging', () => {
  const oneByOne = Object.entries(SOURCES).map(([name, content]) => ({ [name]: content }))

  it.each([
    ['together', [SOURCES]],
    ['one by one', oneByOne],
    ['in reverse', oneByOne.toReversed()],
  ])('gives one result for files imported %s', async (_, imports) => {
    const { run, rows } = await testImporter()
    for (const files of imports) await run(files)

    expect(await rows('sets')).toMatchObject([
      {
        name: 'Back to the Future Time Machine',
        theme: 'Icons',
        pieces: 1872,
        minifig_count: 2,
        exit_date: '2026-12-31',
        status: 'retiring_soon',
        in_stock: null,
      },
    ])
    expect(await rows('set_barcodes', 'ean13')).toMatchObject([
      { ean13: '0673419355681' },
      { ean13: '5702017153186' },
    ])
    expect(await rows('retail_prices', 'currency')).toMatchObject([
      { price_minor: 14999 },
      { price_minor: 19999 },
    ])
    expect(await rows('price_quotes')).toMatchObject([
      {
        condition: 'new',
        price_minor: 16905,
        fetched_at: '2024-06-01T00:00:00.000Z',
        source: 'Brickset',
      },
    ])
  })

  it('takes the latest import within one kind, and skips an unchanged one', async () => {
    const { run, rows } = await testImporter()
    await run(NAMED)
    await run({ 'named.csv': 'setNumber,name\n10300-1,Other' })
    expect((await run(NAMED)).isUnchanged).toBe(false)
    expect((await run(NAMED)).isUnchanged).toBe(true)
    expect(await rows('sets')).toMatchObject([{ name: 'Time Machine' }])
  })

  it('passes over unchanged files on a later day, unless another of their kind came since', async () => {
    const { context, run, rows } = await testImporter()
    const readIn = async (files) =>
      (await run(files)).files.filter((file) => !file.isUnchanged).map(({ name }) => name)
    const files = { ...SOURCES, 'more.csv': 'setNumber,retailPrice\n10300-1,5' }
    await run(files)
    context.now = () => new Date('2026-09-02T12:00:00Z')
    expect(await readIn(files)).toEqual([])

    files['facts.csv'] = 'setNumber,retailPrice\n10300-1,7'
    expect(await readIn(files)).toEqual(['facts.csv', 'more.csv'])
    expect(await rows('retail_prices', 'price_minor')).toMatchObject([{ price_minor: 500 }, {}])
    expect(await readIn({ 'facts.csv': files['facts.csv'] })).toEqual(['facts.csv'])
  })

  it('reads a file again once a faulty one that came with it is left out', async () => {
    const { run, rows } = await testImporter()
    await run({ ...NAMED, 'other.csv': 'setNumber,name,year\n10300-1,Other,\n1-1,One,soon' })
    await run(NAMED)
    expect(await rows('sets')).toMatchObject([{ name: 'Time Machine' }])
  })

  it('reads a file again for a new --as-of, and for prices that were in the future', async () => {
    const { context, run, rows } = await testImporter()
    const header = 'setNumber,condition,price,currency,date'
    const undated = { 'p.csv': `${header}\n1-1,new,5,USD,` }
    const early = { 'p.csv': `${header}\n1-1,new,5,USD,2026-08-03\n1-1,new,5,USD,2026-09-09` }
    await run(undated, { asOf: '2026-08-01' })
    await run(undated, { asOf: '2026-08-08' })
    expect(await rows('price_quotes')).toMatchObject([{ fetched_at: '2026-08-08T00:00:00.000Z' }])
    await run(early)
    context.now = () => new Date('2026-09-09T12:00:00Z')
    await run(early)
    expect(await rows('price_quotes')).toMatchObject([{ fetched_at: '2026-09-09T00:00:00.000Z' }])
  })

  it('joins a price to a set that comes later in another letter case', async () => {
    const { run, rows } = await testImporter()
    await run({ 'p-2026-08-01.csv': 'setNumber,condition,price,currency\nkc1-1,new,5,USD' })
    await run({ 'sets.csv': 'setNumber,name\nKC1-1,Key chain' })
    expect((await rows('sets'))[0].set_number).toBe((await rows('price_quotes'))[0].set_number)
  })

  it('marks gear, joins numbers that differ in case, and keeps only web images', async () => {
    const { run, rows } = await testImporter()
    await run({
      'sets.csv': 'set_num,name,theme_id,img_url\nKC1-1,Key chain,9,javascript:alert(1)',
      'themes.csv': 'id,name,parent_id\n8,Gear,\n9,Key Chain,8',
      'facts.csv': 'setNumber,theme\nkc1-1,Star Wars',
    })
    expect(await rows('sets')).toMatchObject([
      { set_number: 'KC1-1', theme: 'Star Wars', is_merchandise: 1, image_url: null },
    ])
  })

  it("reads Brickset's newer export, with its separate variant", async () => {
    const { run, rows } = await testImporter()
    await run({
      'b.csv':
        'Number,Variant,YearFrom,SetName,USRetailPrice,ExitDate\n6848,2,1985,Shuttle,5,01/02/1987,',
    })
    expect(await rows('sets')).toMatchObject([
      { set_number: '6848-2', year: 1985, exit_date: '1987-02-01', status: 'retired' },
    ])
  })

  it.each([
    ['10,300', '5,702,017,153,186'],
    ['10.300', '5 702 017 153 186'],
    ['10300.0', '5702017153186.0'],
  ])('reads codes that a spreadsheet shows as %s, and skips its totals', async (number, ean) => {
    const { run, rows } = await testImporter()
    const { files } = await run({
      'b.csv': `Number;Variant;SetName;Pieces;EAN\n${number};1;Time Machine;NaN;${ean}\nTotal;;;5;`,
    })
    expect(files[0].skipped).toEqual([{ line: 3, reason: expect.stringContaining('totals') }])
    expect(await rows('set_barcodes')).toEqual([{ set_number: '10300-1', ean13: '5702017153186' }])
  })

  it('replaces a parts list, without its spares', async () => {
    const { run, rows } = await testImporter()
    const header = 'inventory_id,part_num,color_id,quantity,is_spare\n'
    await run({ 'p.csv': `${header}1,3001,0,9,f\n1,3002,0,1,f\n2,3003,0,1,f` })
    await run({ 'p.csv': `${header}1,3001,0,3,False\n1,3001,0,1,True\n1,3001,0,1,False` })
    expect(await rows('inventory_parts', 'part_id')).toMatchObject([
      { part_id: '3001', quantity: 4 },
      { part_id: '3003', quantity: 1 },
    ])
  })

  it('gathers a list that is scattered over a large file, and keeps its pictures', async () => {
    const { db, run } = await testImporter()
    const header = 'inventory_id,part_num,color_id,quantity,img_url\n'
    const others = Array.from({ length: 10_500 }, (_, index) => `${index + 2},3001,0,1,\n`).join('')
    await run({ 'p.csv': `${header}1,3001,0,9,https://images.example/3001.jpg` })
    await run({ 'p.csv': `${header}1,3001,0,2,\n${others}1,3001,0,3,\n1,3002,0,many,` })
    expect(
      await db.selectFrom('inventory_parts').selectAll().where('inventory_id', '=', 1).execute(),
    ).toMatchObject([{ quantity: 5, image_url: 'https://images.example/3001.jpg' }])
  })

  it('stores reviews once, as plain text', async () => {
    const { run, rows } = await testImporter()
    const reviews =
      'setNumber,rating,text\n10300-1,0,"<p>It&#39;s <b>good</b></p><script>x()</script>"'
    await run({ ...NAMED, 'r.csv': reviews })
    await run({ 'again.csv': reviews })
    expect(await rows('reviews')).toMatchObject([{ rating: null, text: "It's good" }])
  })
})

describe('status', () => {
  it.each([
    ['2026-08-31', 'retired'],
    ['2026-09-01', 'retiring_soon'],
    ['2027-02-28', 'retiring_soon'],
    ['2027-03-01', 'available'],
  ])('on 1 September 2026, a set that exits on %s is %s', (exitDate, status) => {
    expect(statusOn('2026-09-01', exitDate)).toBe(status)
  })

  it('keeps an edit by hand until a source or the calendar brings a change', async () => {
    const { db, run, rows } = await testImporter()
    const facts = (inStock) => `setNumber,name,inStock,exitDate\n1-1,One,${inStock},2027-06-01`
    await run({ 'a.csv': facts(false) })
    await db.updateTable('sets').set({ status: 'retiring_soon', in_stock: 1 }).execute()
    await run({ 'b.csv': facts(false) })
    await advanceStatuses(db, '2026-09-02')
    expect(await rows('sets')).toMatchObject([{ status: 'retiring_soon', in_stock: 1 }])

    await run({ 'c.csv': facts(true) })
    await run({ 'd.csv': facts(false) })
    await advanceStatuses(db, '2027-06-02')
    expect(await rows('sets')).toMatchObject([{ status: 'retired', in_stock: 0 }])
  })

  it('leaves a stated or an unknown status alone', async () => {
    const { db, run, rows } = await testImporter()
    await run({
      'a.csv': 'setNumber,name,status,exitDate\n1-1,One,Available,2020-01-01\n2-1,Two,,',
    })
    await advanceStatuses(db, '2027-01-01')
    expect(await rows('sets')).toMatchObject([{ status: 'available' }, { status: null }])
  })
})

describe('faults', () => {
  it.each([
    ['a cut-off archive', gzipSync(NAMED['named.csv'] + '\n1-1,One'.repeat(99)).subarray(0, -9)],
    ['an unclosed quote', `${NAMED['named.csv']}\n1-1,"One`],
    ['a web page', '<html><body>Service unavailable</body></html>'],
    ['a file with no sound row', 'setNumber,name,year\n1-1,One,soon'],
    ['an empty file', ''],
  ])('refuses %s and changes nothing', async (_, content) => {
    const { db, run, rows } = await testImporter()
    expect((await run({ 'bad.csv': content })).files[0].refusal).not.toBeNull()
    expect(await rows('sets')).toEqual([])
    expect(await readCatalogueRevision(db)).toBe(0)
  })

  it('leaves out a bad barcode and keeps its row', async () => {
    const { run, rows } = await testImporter()
    const { files } = await run({
      'a.csv': 'setNumber,name,barcodes\n1-1,One,5.70202E+12 5702017416589 42884060107',
    })
    expect(files[0].notes.map(({ reason }) => reason)).toEqual([
      expect.stringContaining('spreadsheet'),
      expect.stringContaining('check digit'),
    ])
    expect(await rows('set_barcodes')).toMatchObject([{ ean13: '0042884060107' }])
  })

  it('names bad rows by file and line, and fails only for a refused file', async () => {
    const environment = await scratchEnvironment()
    const folder = folderOf({ 'facts.csv': 'setNumber,name,year\n1-1,One,1999\n\n2-1,Two,soon' })
    const skipping = await runCommand(['import', folder], environment)
    expect(skipping.exitCode).toBe(0)
    expect(skipping.stdout).toContain('facts.csv, line 4: skipped. year "soon"')
    expect(skipping.stdout).toContain('Imported 1 row and skipped 1.')

    const refusing = await runCommand(['import', folderOf({ 'b.csv': BRICKSET })], environment)
    expect(refusing.exitCode).toBe(1)
    expect(refusing.stderr).toContain('--as-of')
  })
})

it('removes the sample for a real catalogue, and for nothing less', async () => {
  const { db, run, rows } = await testImporter()
  await loadSample(db, new Date('2026-09-01T00:00:00Z'))
  await run({ 'stock.csv': 'setNumber,inStock\n10300-1,yes', 'bad.csv': 'setNumber,name\n1-1,"' })
  expect((await rows('sets')).length).toBeGreaterThan(10)
  await run(NAMED)
  expect(await rows('price_quotes')).toEqual([])
  expect(await rows('sets')).toMatchObject([{ name: 'Time Machine', in_stock: 1 }])
})
