import { expect, test, vi } from 'vitest'
import { runDueJobs } from '../src/tasks/scheduler'
import { testContext } from './support/test-app'

async function scheduler(jobs) {
  const context = await testContext({ LOG_LEVEL: 'silent' })
  return (instant) => runDueJobs({ ...context, now: () => new Date(instant) }, jobs)
}

test('a job runs once a day from its time, however many servers look', async () => {
  const run = vi.fn()
  const lookAt = await scheduler([{ name: 'closing', dueFrom: '23:50', run }])
  await lookAt('2026-03-01T23:49Z')
  expect(run).not.toHaveBeenCalled()
  await Promise.all([lookAt('2026-03-01T23:50Z'), lookAt('2026-03-01T23:50Z')])
  await lookAt('2026-03-01T23:59Z')
  expect(run).toHaveBeenCalledTimes(1)
  await lookAt('2026-03-02T23:55Z')
  expect(run).toHaveBeenCalledTimes(2)
})

test('a failed job stops no other, and is tried again when its lease ends', async () => {
  const [failing, sound] = [vi.fn().mockRejectedValueOnce(new Error('Down')), vi.fn()]
  const lookAt = await scheduler([
    { name: 'failing', run: failing },
    { name: 'sound', run: sound },
  ])
  for (const time of ['08:00', '08:01', '08:16', '09:00']) await lookAt(`2026-03-01T${time}Z`)
  expect(failing).toHaveBeenCalledTimes(2)
  expect(sound).toHaveBeenCalledTimes(1)
})
