import { expect, it } from 'vitest'
import { spreadsheetApp } from './support/spreadsheet'

const describeItem = ({ quantity, setNumber, condition, purchasePrice, currency, ...item }) =>
  [quantity, setNumber, condition, purchasePrice, purchasePrice === null ? null : currency]
    .concat(item.purchaseDate, item.notes || null)
    .filter((part) => part !== null)
    .join(' ')

/** Each item in a few words, then each skipped line. */
async function read(file, query) {
  const { preview, skipped, error } = await (await spreadsheetApp()).preview(file, query)
  expect(error).toBeUndefined()
  return [
    ...preview.items.map(describeItem),
    ...skipped.map(({ line, reason }) => `Line ${line}: ${reason}`),
  ]
}

const skip = (line, words) => expect.stringMatching(new RegExp(`^Line ${line}: .*${words}`))

it.each([
  [
    "Brickset's older export",
    'SetID,Number,Variant,Theme,Year,Name,USPrice,QtyOwned,NewValue(USD)\n75192,10300,1,Icons,2022,Time Machine,199.99,2,210,\n7,6848,2,Space,1985,Pursuer,3,0,9,\n8,6848,1,Space,1988,Shuttle,3,,9,',
    ['2 10300-1 built', skip(3, 'not owned'), skip(4, 'not marked as owned')],
  ],
  [
    "Brickset's newer export",
    'Number,Variant,YearFrom,SetName,USRetailPrice,BrickLinkSoldPriceNew,LaunchDate,Notes,Own,QtyOwned,QtyOwnedNew,QtyOwnedUsed,UserNotes\n10300,1,2022,Time Machine,199.99,210,01/04/2022,Theirs,X,4,1,2,Mine',
    ['1 10300-1 sealed Mine', '2 10300-1 used Mine', '1 10300-1 built Mine'],
  ],
  [
    "BrickEconomy's export",
    'Number,SetName,Retail,Paid,Value,Condition,Date,Notes\n10300-1,Time Machine,€199.99,€40.08,€210,UsedComplete,03/07/2025,\n75192-1,Falcon,€849.99,"€1,040.00",€900,New,25/07/2025,Attic',
    ['1 10300-1 used 40.08 EUR 2025-07-03', '1 75192-1 sealed 1040 EUR 2025-07-25 Attic'],
  ],
  [
    "Rebrickable's set list",
    'Set Number,Quantity,Includes Spares,Inventory Ver\n10300-1,3,True,1',
    ['3 10300-1 built'],
  ],
  [
    'pasted rows below a title',
    'Sets\n\n#\tSet\tSet #\tPrice paid (£)\tSealed?\tBought on\n1\tTime Machine\t10300\t41,39\tYes\t5 Mar 2024\n\t\t\n2\tFalcon\t#75192\tgift\tNo\t45000\n\t\t\t41,39',
    [
      '1 10300-1 sealed 41.39 GBP 2024-03-05',
      '1 75192-1 built 0 GBP 2023-03-15',
      skip(7, 'no set'),
    ],
  ],
  [
    'a German sheet',
    'Setnummer;Anzahl;Zustand;Kaufpreis;UVP;Kaufdatum\n10300;2;Neu;1.234,56 €;199,99;24.12.2023\n75192;1;gebraucht;49,- EUR;1;01.02.2024',
    ['2 10300-1 sealed 1234.56 EUR 2023-12-24', '1 75192-1 used 49 EUR 2024-02-01'],
  ],
  [
    'a sheet whose set column has an unknown name',
    'Row,Thing,Pieces,What I paid,Status\n1,10300,1872,150,Opened\n2,75192,7541,600,Sold',
    ['1 10300-1 built 150 USD', skip(3, 'not owned')],
  ],
  [
    'counts under "Owned", and conditions under any name',
    'Set,Owned,Box\n10300,1,MISB\n75192,3,Open box\n１０３００,1,Ｕｓｅｄ',
    ['1 10300-1 sealed', '3 75192-1 built', '1 10300-1 used'],
  ],
  [
    "a database's column names",
    'set_num,cost_per_unit_eur,quantity_sold,purchase_quantity,current_price\n10300.0,10,0,3,99',
    ['3 10300-1 built 10 EUR'],
  ],
  ['a bare list', '10300\n\n75192-1\n', ['1 10300-1 built', '1 75192-1 built']],
  [
    'a list on one line',
    '10300, 75192 6848-2',
    ['1 10300-1 built', '1 75192-1 built', '1 6848-2 built'],
  ],
  ['a list with quantities', '10300-1,2\n75192-1,1', ['2 10300-1 built', '1 75192-1 built']],
  [
    'a list with names',
    'LEGO 10300 Time Machine\n6848 - Strategic Pursuer',
    ['1 10300-1 built', '1 6848-2 built'],
  ],
  ['rows with no header', '10300\tSet\tSealed\t2024-03-05', ['1 10300-1 sealed 2024-03-05']],
])('reads %s', async (_, file, expected) => {
  expect(await read(file)).toEqual(expected)
})

it('never takes a retail price or a value for the price paid', async () => {
  const header = 'Set,Retail price,RRP,Current value,Market price,Cost per piece,Shipping cost'
  expect(await read(`${header}\n10300,1,2,3,4,5,6`)).toEqual(['1 10300-1 built'])
})

it('shares a total among the copies, to the cent', async () => {
  expect(await read('Set,Qty,Price,Total paid\n10300,2,199.99,300\n75192,3,849.99,100')).toEqual([
    '2 10300-1 built 150 USD',
    '1 75192-1 built 33.34 USD',
    '2 75192-1 built 33.33 USD',
  ])
})

it('keeps the currency that each price names', async () => {
  const prices = ['£5', 'CA$5', 'US $5', '5 chf', '"¥1,500"', '$5', '5', '5 kr']
  const file = `Set,Paid\n${prices.map((price) => `10300,${price}`).join('\n')}`
  const paid = (await read(file, { currency: 'EUR' })).map((item) => item.replace(/.*built /, ''))
  expect(paid).toEqual([
    ...['5 GBP', '5 CAD', '5 USD', '5 CHF', '1500 JPY', '5 USD', '5 EUR'],
    skip(9, 'choose the currency'),
  ])
  expect(await read('Set,Paid,Currency\n10300,$5,aud\n10300,€5,USD')).toEqual([
    '1 10300-1 built 5 AUD',
    skip(3, 'does not agree'),
  ])
})

it('settles a variant by name or year, and otherwise asks', async () => {
  const file = 'Set,Name,Year\n6848,strategic pursuer,\n6848,,1988\n6848,Spaceship,\n6848,,'
  const settled = ['1 6848-2 built', '1 6848-1 built']
  expect(await read(file)).toEqual([...settled, skip(4, '6848-1.*6848-2'), skip(5, '2 variants')])
  expect(await read(file, { variants: '4:6848-2', otherVariants: 'first' })).toEqual([
    ...settled,
    ...settled,
  ])
})

it('asks about a date or an amount that nothing in the file settles', async () => {
  const file = 'Set;Paid;Date\n10300;1,234;\n10300;5;03/07/2025'
  expect(await read(file)).toEqual([skip(2, 'decimalMark'), skip(3, 'dateOrder')])
  expect(await read(file, { decimalMark: '.', dateOrder: 'month-first' })).toEqual([
    '1 10300-1 built 1234 USD',
    '1 10300-1 built 5 USD 2025-03-07',
  ])
  expect(await read('Set;Paid;Value;Date (dd/mm/yyyy)\n10300;1,234;9.99;03/07/2025')).toEqual([
    '1 10300-1 built 1234 USD 2025-07-03',
  ])
})

it('keeps in the notes what an item has no place for', async () => {
  const file = 'Set,Condition,Date,Notes\n10300,Dusty,,\n75192,,Christmas 2020,From Gran'
  const partlyDated = (condition) =>
    `1 75192-1 ${condition} From Gran\nPurchase date: Christmas 2020`
  expect(await read(file)).toEqual([partlyDated('built'), skip(2, 'Dusty')])
  expect(await read(file, { condition: 'used' })).toEqual([
    '1 10300-1 used Condition: Dusty',
    partlyDated('used'),
  ])
})

it('reads the columns that it is told to', async () => {
  const file = 'Set,Cost,Retail,Date\n10300,1,2,2024-01-01'
  expect(await read(file, { columns: 'price:3,date:0' })).toEqual(['1 10300-1 built 2 USD'])
})

it('says what was left unread in a file with no header', async () => {
  const { warnings } = await (await spreadsheetApp()).preview('1O3OO,1,5\n10300,2,150')
  expect(warnings).toEqual([
    { line: 2, reason: expect.stringContaining('lines above') },
    { line: 2, reason: expect.stringContaining('not read: 2, 3') },
  ])
})

it("skips each bad line by the file's own number, and keeps the rest", async () => {
  const rows = [
    '10300,1,5,,"two\nlines"',
    '99999,1,5',
    'Jan-48,1,5',
    '10300,100,5',
    '10300,1.5,5',
    '10300,1,-5',
    '10300,1,1e3',
    '10300,1,5,2999-01-01',
    '10300,1,5,2024-02-30',
    `10300,1,5,,${'x'.repeat(501)}`,
    '10300,1,41,39,,shifted',
  ]
  const reasons = ['catalogue', 'into a date', '99 copies', 'whole number', 'amount', 'amount']
  reasons.push('future', 'not a date', '500 characters', 'more cells')
  expect(await read(`Set,Qty,Paid,Date,Notes\n${rows.join('\n')}`)).toEqual([
    '1 10300-1 built 5 USD two\nlines',
    ...reasons.map((words, index) => skip(index + 4, words)),
  ])
})
