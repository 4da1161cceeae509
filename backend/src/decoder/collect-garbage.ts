import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'

setFlagsFromString('--expose-gc')

/** Left alone, a thread lets tens of megabytes of spent uploads and pixels pile up. */
export const collectGarbage = runInNewContext('gc') as () => void
