import { readdirSync } from 'node:fs'
import { basename } from 'node:path'
import { build } from 'esbuild'
import manifest from '../package.json'

/** Bundles the command and each `*.worker.ts` into `dist/server`. */
export async function buildServer(): Promise<void> {
  const workers = readdirSync('backend/src', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.worker.ts'))
    .map((file) => ({ in: `backend/src/${file}`, out: basename(file, '.ts') }))
  await build({
    entryPoints: [{ in: 'backend/src/cli/main.ts', out: 'set-tracker' }, ...workers],
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
  })
}
