import { isAscii } from 'node:buffer'
import { pipeline, Readable } from 'node:stream'
import { StringDecoder } from 'node:string_decoder'
import { createGunzip } from 'node:zlib'
import chardet from 'chardet'
import iconv from 'iconv-lite'
import { TableError } from './errors'

const HEAD_LENGTH = 256 * 1024
const CHUNK_BYTES = 64 * 1024
const UNZIP_BYTES = 1024 * 1024
const GZIP_SIGNATURE = '1f8b'

/** A file in memory, or a way to stream one from its start. */
export type Bytes = Buffer | (() => Readable)

export interface TextSource {
  /** The start of the text, where the header is. */
  head: string
  chunks: () => AsyncGenerator<string>
}

async function* plainChunks(bytes: Bytes): AsyncGenerator<Buffer> {
  const open = Buffer.isBuffer(bytes) ? () => Readable.from([bytes]) : bytes
  const [first] = (await open().take(1).toArray()) as Buffer[]
  // A failure also destroys the last stream, so its reader hears of it.
  const plain =
    first?.toString('hex', 0, 2) === GZIP_SIGNATURE
      ? pipeline(open(), createGunzip({ chunkSize: UNZIP_BYTES }), () => undefined)
      : open()
  for await (const chunk of plain as AsyncIterable<Buffer>) {
    for (let start = 0; start < chunk.length; start += CHUNK_BYTES) {
      yield chunk.subarray(start, start + CHUNK_BYTES)
    }
  }
}

function decoderFor(sample: Buffer): ReturnType<typeof iconv.getDecoder> {
  // Left to itself, chardet takes English UTF-8 with one curly quote for Windows-1252.
  const isUtf8 = !new StringDecoder().write(sample).includes('\ufffd')
  const encoding = isUtf8 ? 'utf8' : (chardet.detect(sample) ?? '')
  if (!iconv.encodingExists(encoding)) throw new TableError('Save the file as UTF-8 text.')
  return iconv.getDecoder(encoding)
}

async function* textChunks(bytes: Bytes): AsyncGenerator<string> {
  let decoder: ReturnType<typeof decoderFor> | undefined
  for await (const chunk of plainChunks(bytes)) {
    if (!isAscii(chunk)) decoder ??= decoderFor(chunk)
    // PostgreSQL cannot store a NUL character.
    yield (decoder?.write(chunk) ?? chunk.toString()).replaceAll('\0', '')
  }
  yield decoder?.end() ?? ''
}

/** Unzips and decodes. The size is checked first, since counting is far quicker than parsing. */
export async function openText(bytes: Bytes, maxBytes: number): Promise<TextSource> {
  let size = 0
  for await (const chunk of plainChunks(bytes)) {
    size += chunk.length
    if (size > maxBytes) {
      throw new TableError(`The file holds more than ${Math.round(maxBytes / 2 ** 20)} MB.`)
    }
  }
  let head = ''
  for await (const chunk of textChunks(bytes)) {
    head += chunk
    if (head.length >= HEAD_LENGTH) break
  }
  return { head, chunks: () => textChunks(bytes) }
}
