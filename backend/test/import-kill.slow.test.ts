import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { loadSample } from '../src/sample/load-sample'
import { fireDueWatches } from '../src/services/watches'
import { folderOf } from './support/import-files'
import { runCommand } from './support/server-process'
import { testApp } from './support/test-app'

const LISTS = 1500
const LINES_A_LIST = 97

function catalogue(quantity) {
  const lines = Array.from(
    { length: LISTS * LINES_A_LIST },
    (_, index) => `${1 + Math.floor(index / LINES_A_LIST)},${index % LINES_A_LIST},0,${quantity}`,
  )
  return folderOf({
    'parts.csv': `inventory_id,part_num,color_id,quantity\n${lines.join('\n')}`,
    'sets.csv': 'setNumber,name\n10300-1,Time Machine',
  })
}

test('a killed import leaves whole lists and working watches, and the next run completes it', async () => {
  const { context, db, signIn } = await testApp()
  const { dataDir, databaseUrl } = context.settings
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? '' }
  await loadSample(db, new Date())
  const user = await signIn()
  await user.post('/watches', { setNumber: '10300-1', type: 'retiring' })

  async function pieceCounts() {
    const lists = await db
      .selectFrom('inventory_parts')
      .select((eb) => eb.fn.sum('quantity').as('pieces'))
      .where('inventory_id', '>', 0)
      .groupBy('inventory_id')
      .execute()
    return lists.map(({ pieces }) => pieces / LINES_A_LIST)
  }
  async function killOnceWriting(quantity) {
    const command = ['dist/server/set-tracker.js', 'import', catalogue(quantity)]
    const child = spawn(process.execPath, command, { env, stdio: 'ignore' })
    const exit = once(child, 'exit')
    while (child.exitCode === null && !(await pieceCounts()).includes(quantity)) await sleep(5)
    child.kill('SIGKILL')
    expect(await exit).toEqual([null, 'SIGKILL'])
  }
  async function complete(quantity) {
    expect(await runCommand(['import', catalogue(quantity)], env)).toMatchObject({ exitCode: 0 })
    expect(await pieceCounts()).toEqual(Array(LISTS).fill(quantity))
  }

  await killOnceWriting(1)
  expect(new Set(await pieceCounts())).toEqual(new Set([1]))
  expect((await pieceCounts()).length).toBeLessThan(LISTS)
  await db.updateTable('sets').set({ status: 'retiring_soon' }).execute()
  await fireDueWatches(context)
  expect((await user.get('/watches')).body.items).toMatchObject([{ state: 'fired' }])
  await complete(1)

  await killOnceWriting(2)
  expect(new Set(await pieceCounts())).toEqual(new Set([1, 2]))
  // The first files are no longer what the database holds, though they were the last to finish.
  await complete(1)
})
