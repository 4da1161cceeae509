import { existsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test, vi } from 'vitest'
import { SourceError } from '../src/sources/source-error'
import { readSources } from '../src/sources/sources-file'
import { startJobsThread } from '../src/tasks/jobs-thread'
import { runIfDue } from '../src/tasks/scheduler'
import { testContext } from './support/test-app'

const endless = () => new Promise(() => {})

/** Each look is one server's, at a time on 1 March or a whole instant. */
async function scheduler(job) {
  const context = await testContext({ LOG_LEVEL: 'silent' })
  return (time, stop = new AbortController()) => {
    const instant = time.includes('T') ? time : `2026-03-01T${time}Z`
    return runIfDue({ ...context, now: () => new Date(instant) }, job, stop.signal)
  }
}

test('a job runs once a day, however many servers look', async () => {
  const run = vi.fn(async () => {})
  const lookAt = await scheduler({ name: 'daily', run })
  await Promise.all([lookAt('23:50'), lookAt('23:50')])
  await lookAt('23:59')
  expect(run).toHaveBeenCalledTimes(1)
  await lookAt('2026-03-05T23:55Z')
  expect(run).toHaveBeenCalledTimes(2)
})

test('a failing job is tried again after longer and longer waits, or the one asked for', async () => {
  const run = vi
    .fn(async () => {})
    .mockRejectedValueOnce(new Error('Down'))
    .mockRejectedValueOnce(new Error('Down'))
    .mockRejectedValueOnce(new SourceError('It answered 429.', 429, 3_600_000))
  const lookAt = await scheduler({ name: 'failing', run })
  const ranAt = []
  for (const time of ['08:00', '08:00:59', '08:01', '08:04', '08:05', '09:04', '09:05', '20:00']) {
    await lookAt(time)
    if (run.mock.calls.length > ranAt.length) ranAt.push(time)
  }
  expect(ranAt).toEqual(['08:00', '08:01', '08:05', '09:05'])
})

test('a job whose server went silent is taken up in half a minute, and after a stop at once', async () => {
  const run = vi.fn(endless)
  const lookAt = await scheduler({ name: 'long', run })
  const [silent, stopping] = [new AbortController(), new AbortController()]
  const silentRun = lookAt('08:00', silent)
  await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(1))
  await lookAt('08:00:29')
  const stoppingRun = lookAt('08:00:30', stopping)
  await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(2))

  // The first server no longer holds the slot, so it cannot hand it back.
  silent.abort()
  await silentRun
  await lookAt('08:00:31')
  expect(run).toHaveBeenCalledTimes(2)

  stopping.abort()
  await stoppingRun
  run.mockResolvedValue()
  await lookAt('08:00:31')
  expect(run).toHaveBeenCalledTimes(3)
})

test('a long job renews its lease', async () => {
  const context = await testContext()
  const stop = new AbortController()
  const running = runIfDue(context, { name: 'long', run: endless }, stop.signal)
  const leaseEnd = async () =>
    (await context.db.selectFrom('job_runs').selectAll().executeTakeFirstOrThrow()).leased_until
  const first = await vi.waitFor(leaseEnd)
  await expect.poll(async () => (await leaseEnd()) > first, { timeout: 30_000 }).toBe(true)
  stop.abort()
  await running
})

test('a jobs thread that crashes is logged and started again', async () => {
  const context = await testContext()
  const logged = vi.spyOn(context.log, 'error').mockImplementation(() => {})
  const { dataDir } = context.settings
  const file = join(dataDir, 'crashes-once.cjs')
  writeFileSync(
    file,
    `const fs = require('node:fs')
    const mark = (name) => fs.writeFileSync(__dirname + '/' + name, '')
    if (!fs.existsSync(__dirname + '/crashed')) { mark('crashed'); throw new Error('Broken') }
    require('node:worker_threads').parentPort.once('message', () => mark('stopped'))
    mark('restarted')`,
  )
  const stop = startJobsThread(context, readSources(dataDir), file)
  await expect.poll(() => existsSync(join(dataDir, 'restarted')), { timeout: 30_000 }).toBe(true)
  await stop()
  expect(existsSync(join(dataDir, 'stopped'))).toBe(true)
  expect(logged.mock.calls).toMatchObject([[{ message: 'Broken' }, expect.any(String)]])
})
