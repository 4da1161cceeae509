import { isUtf8 } from 'node:buffer'
import { pipeline, Readable } from 'node:stream'
import { createGunzip } from 'node:zlib'
import chardet from 'chardet'
import iconv from 'iconv-lite'
import { TableError } from './errors'

const HEAD_BYTES = 256 * 1024
const CHUNK_BYTES = 64 * 1024
const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b])

/** A file in memory, or a way to stream one from its start. */
export type Bytes = Buffer | (() => Readable)

export interface TextSource {
  /** The start of the text, where the header is. */
  head: string
  chunks: () => AsyncGenerator<string>
}

async function readHead(bytes: Readable, size: number): Promise<Buffer> {
  const chunks: Buffer[] = []
  let length = 0
  for await (const chunk of bytes as AsyncIterable<Buffer>) {
    chunks.push(chunk)
    length += chunk.length
    if (length >= size) break
  }
  return Buffer.concat(chunks).subarray(0, size)
}

/** PostgreSQL cannot store a NUL character. */
const withoutNul = (text: string): string => text.replaceAll('\0', '')

/** Unzips and decodes, in whichever encoding the file was saved. */
export async function openText(bytes: Bytes, maxBytes: number): Promise<TextSource> {
  const open = Buffer.isBuffer(bytes) ? () => Readable.from([bytes]) : bytes
  const isGzip = GZIP_SIGNATURE.equals(await readHead(open(), GZIP_SIGNATURE.length))
  // A failure also destroys the last stream, so its reader hears of it.
  const openPlain = isGzip
    ? () => pipeline(open(), createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined)
    : open
  const head = await readHead(openPlain(), HEAD_BYTES)
  const wholeLines = head.length < HEAD_BYTES ? head : head.subarray(0, head.lastIndexOf('\n'))
  const encoding = isUtf8(wholeLines) ? 'utf8' : (chardet.detect(head) ?? 'utf8')
  if (!iconv.encodingExists(encoding)) throw new TableError('Save the file as UTF-8 text.')

  return {
    head: withoutNul(iconv.decode(head, encoding)),
    async *chunks() {
      const decoder = iconv.getDecoder(encoding)
      let size = 0
      for await (const chunk of openPlain() as AsyncIterable<Buffer>) {
        size += chunk.length
        if (size > maxBytes) {
          throw new TableError(`The file holds more than ${Math.round(maxBytes / 2 ** 20)} MB.`)
        }
        for (let start = 0; start < chunk.length; start += CHUNK_BYTES) {
          yield withoutNul(decoder.write(chunk.subarray(start, start + CHUNK_BYTES)))
        }
      }
      yield decoder.end() ?? ''
    },
  }
}
