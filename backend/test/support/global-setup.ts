import { buildServer } from '../../../scripts/build-server'

// Worker threads and the command run from the bundle.
export const setup = buildServer
