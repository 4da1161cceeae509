import { createWriteStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import { limitedBody, type SourceResponse, request, requireSuccess } from './request'
import { SourceError } from './source-error'
import type { FileSource } from './sources-file'

const MAX_MEGABYTES = 256
const NOT_MODIFIED = 304
const GZIP_FIRST_BYTE = 0x1f
const LINE_FEED = 0x0a

/** What a server says about a file's version, and is told again to learn whether it has changed. */
export interface Validators {
  etag: string | null
  lastModified: string | null
}

/** Such a reply ends when its connection closes, so HTTP cannot tell its end from a cut. */
function hasNoFraming({ headers }: SourceResponse): boolean {
  return !headers['content-length'] && !headers['transfer-encoding']
}

/** A zipped file is let through, because the import checks its trailer. */
async function* endingInWholeLine(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let firstByte: number | undefined
  let lastByte: number | undefined
  for await (const chunk of chunks) {
    firstByte ??= chunk[0]
    lastByte = chunk.at(-1)
    yield chunk
  }
  if (firstByte !== GZIP_FIRST_BYTE && lastByte !== LINE_FEED) {
    throw new SourceError('The reply seems cut off: it has no length and ends in mid-line.')
  }
}

/** Streams an address to `path`. Null when the server says that the known version still stands. */
export function downloadFile(
  source: FileSource,
  address: string,
  path: string,
  known: Validators | undefined,
): Promise<Validators | null> {
  const headers = {
    ...(known?.etag && { 'if-none-match': known.etag }),
    ...(known?.lastModified && { 'if-modified-since': known.lastModified }),
  }
  return request(address, { ...source, headers }, async (response) => {
    if (known && response.statusCode === NOT_MODIFIED) return null
    requireSuccess(response)
    const body = limitedBody(response, MAX_MEGABYTES)
    await pipeline(hasNoFraming(response) ? endingInWholeLine(body) : body, createWriteStream(path))
    return {
      etag: response.headers.etag ?? null,
      lastModified: response.headers['last-modified'] ?? null,
    }
  })
}
