import { fileURLToPath } from 'node:url'

// This file and its bundled copy in dist/server both sit two folders below the package's root.
const inDist = (path: string): string =>
  fileURLToPath(new URL(`../../dist/${path}`, import.meta.url))

export const webBuildFolder = inDist('web')

/** The bundle of `<name>.worker.ts`. */
export function workerFile(name: string): string {
  return inDist(`server/${name}.worker.js`)
}
