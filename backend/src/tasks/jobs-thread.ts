import { Worker } from 'node:worker_threads'
import type { Settings } from '../core/settings'
import { workerFile } from '../package-files'
import type { Context } from '../services/context'
import type { Sources } from '../sources/sources-file'
import { repeat } from './repeat'

const RESTART_AFTER_MS = 5000
const STOP_PATIENCE_MS = 5000

export interface JobsData {
  settings: Settings
  sources: Sources
}

/**
 * Runs the daily jobs, price sources and snapshots in a thread of their own, and starts it again if it
 * dies. The function returned stops it.
 */
export function startJobsThread(
  { settings, log }: Context,
  sources: Sources,
  file = workerFile('jobs'),
): () => Promise<void> {
  const stop = new AbortController()
  let worker: Worker | undefined

  function runThread(): Promise<void> {
    const workerData: JobsData = { settings, sources }
    return new Promise((ended) => {
      worker = new Worker(file, { workerData })
        .on('error', (error) => log.error(error, 'The jobs thread crashed, and will start again'))
        .on('exit', () => ended())
    })
  }

  const running = repeat(runThread, RESTART_AFTER_MS, stop.signal)
  return async () => {
    stop.abort()
    worker?.postMessage('stop')
    const lastResort = setTimeout(() => void worker?.terminate(), STOP_PATIENCE_MS)
    await running
    clearTimeout(lastResort)
  }
}
