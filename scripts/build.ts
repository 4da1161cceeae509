import { rmSync } from 'node:fs'
import { buildServer } from './build-server'
import { buildWeb } from './build-web'

// Chunks are named by their content, so old ones would pile up.
rmSync('dist/server', { recursive: true, force: true })
await buildServer()
buildWeb()
