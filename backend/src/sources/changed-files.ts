import { randomUUID } from 'node:crypto'
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises'
import { basename, join, resolve } from 'node:path'
import { unescape } from 'node:querystring'
import { DAY_MS } from '@set-tracker/domain'
import { sha256 } from '../core/sha256'
import { fingerprint, type ImportFile, listImportFiles } from '../imports/import-file'
import type { FileVersion } from '../repositories/source-files'
import { downloadFile } from './download-file'
import { SourceError } from './source-error'
import { type FileSource, isAddress } from './sources-file'

export interface FetchedFile {
  file: ImportFile
  version: FileVersion
}

/** The versions that were last imported, by `locationHash`. */
export type KnownVersions = ReadonlyMap<string, FileVersion>

/** An unreadable file gets an empty fingerprint, and the import says what is wrong with it. */
async function fingerprintOf(file: ImportFile): Promise<string> {
  return (await fingerprint([file], null)) ?? ''
}

async function readPath(path: string): Promise<FetchedFile[]> {
  const found: FetchedFile[] = []
  for (const file of await listImportFiles([path])) {
    const version = { locationHash: sha256(file.path), fingerprint: await fingerprintOf(file) }
    found.push({ file, version: { ...version, etag: null, lastModified: null } })
  }
  return found
}

async function readAddress(
  source: FileSource,
  address: string,
  folder: string,
  known: KnownVersions,
): Promise<FetchedFile[]> {
  const { pathname, host } = new URL(address)
  const name = unescape(basename(pathname)) || host
  const locationHash = sha256(address)
  const path = join(folder, randomUUID())
  const validators = await downloadFile(source, address, path, known.get(locationHash)).catch(
    ({ message, status, retryAfterMs }: SourceError) => {
      throw new SourceError(`${name}: ${message}`, status, retryAfterMs)
    },
  )
  if (!validators) return []
  const modifiedAt = Date.parse(validators.lastModified ?? '')
  const file = { path, name, lastModified: modifiedAt > 0 ? new Date(modifiedAt) : null }
  return [
    { file, version: { ...validators, locationHash, fingerprint: await fingerprintOf(file) } },
  ]
}

/** Also clears what a killed run left behind. */
async function newDownloadFolder(dataDir: string): Promise<string> {
  const parent = join(dataDir, 'downloads')
  await mkdir(parent, { recursive: true })
  for (const name of await readdir(parent)) {
    const stats = await stat(join(parent, name)).catch(() => null)
    if (stats && Date.now() - stats.mtimeMs > DAY_MS) {
      await rm(join(parent, name), { recursive: true, force: true })
    }
  }
  return mkdtemp(join(parent, 'run-'))
}

/**
 * Hands `use` the source's files that differ from the known versions, once all have arrived whole.
 * Downloads are deleted afterwards.
 */
export async function withChangedFiles<Result>(
  source: FileSource,
  dataDir: string,
  known: KnownVersions,
  use: (changed: FetchedFile[]) => Promise<Result>,
): Promise<Result> {
  const folder = await newDownloadFolder(dataDir)
  try {
    const fetched: FetchedFile[] = []
    for (const location of source.from) {
      const files = isAddress(location)
        ? readAddress(source, location, folder, known)
        : readPath(resolve(dataDir, location))
      fetched.push(...(await files))
    }
    return await use(
      fetched.filter(
        ({ version }) => version.fingerprint !== known.get(version.locationHash)?.fingerprint,
      ),
    )
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}
