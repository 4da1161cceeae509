import { availableParallelism } from 'node:os'
import { type BarcodeFormat, printedBarcode } from '@set-tracker/domain'
import { Mutex, Semaphore } from 'async-mutex'
import { Piscina } from 'piscina'
import { RequestError } from '../core/errors'
import type { DecodeJob, DecodeOutcome } from '../decoder/decode-picture'
import { workerFile } from '../package-files'

export const MAX_PICTURE_BYTES = 15 * 1024 * 1024
export const MAX_PICTURES_IN_FLIGHT = 24
/** Uploads beyond this wait unread, which leaves their bytes with the sender. */
const MAX_BYTES_IN_MEMORY = 2 * MAX_PICTURE_BYTES
/** The app's captures are below this, and never wait behind a large upload. */
const SMALL_UPLOAD_BYTES = 1024 * 1024
const MAX_PIXELS = 60_000_000
/** Larger pictures take turns, since some formats can only be unpacked whole. */
const MAX_PIXELS_SIDE_BY_SIDE = 16_000_000
const RETRY_AFTER_SECONDS = 2
const MIN_SIDE = 2
const FORMATS = ['jpeg', 'png', 'webp']
const THREADS = availableParallelism() > 2 ? 2 : 1
const IDLE_THREAD_MS = 10 * 60_000
/** Scanlines are freed only when the young heap is collected, so a small one keeps memory low. */
const YOUNG_HEAP_MB = 3

/** A picture that has been announced, but not yet read from the network. */
export interface Upload {
  /** Unknown when the sender did not say. */
  size: number | undefined
  receive: () => Promise<Buffer>
}

export function pictureTooLarge(): RequestError {
  return new RequestError(
    413,
    'picture_too_large',
    'Use a picture of at most 15 MB and 60 megapixels.',
  )
}

export function notAPicture(): RequestError {
  return new RequestError(
    415,
    'not_a_picture',
    'That file could not be opened. Use a JPEG, PNG or WebP picture.',
  )
}

function nothingRead(): RequestError {
  return new RequestError(
    422,
    'nothing_read',
    'No barcode could be read. Try again, or type the code.',
  )
}

/** Refuses a bad file from its header alone. */
async function measurePicture(bytes: Buffer): Promise<{ width: number; height: number }> {
  // Loaded on first use, which keeps it out of every command's start-up.
  const { default: sharp } = await import('sharp')
  if (bytes.length === 0) throw notAPicture()
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null)
  if (!header || !FORMATS.includes(header.format)) throw notAPicture()
  if (header.width * header.height > MAX_PIXELS) throw pictureTooLarge()
  if (Math.min(header.width, header.height) < MIN_SIDE) throw nothingRead()
  return header
}

/** Reads barcodes on worker threads, which start with the first picture. */
export class BarcodeDecoder {
  private pool?: Piscina<DecodeJob, DecodeOutcome>
  private inFlight = 0
  private readonly memory = new Semaphore(MAX_BYTES_IN_MEMORY)
  private readonly hugePictureTurn = new Mutex()

  async decode(upload: Upload): Promise<{ code: string; format: BarcodeFormat }> {
    const outcome = await this.admit(upload)
    switch (outcome.kind) {
      case 'read':
        return printedBarcode(outcome.ean13)
      case 'other-kind':
        throw new RequestError(
          422,
          'unsupported_code',
          'That is not a product barcode. Look for the one with 12 or 13 digits.',
        )
      case 'nothing':
        throw nothingRead()
      case 'damaged':
        throw notAPicture()
    }
  }

  async close(): Promise<void> {
    await this.pool?.destroy()
  }

  private async admit({ size, receive }: Upload): Promise<DecodeOutcome> {
    if (this.inFlight >= MAX_PICTURES_IN_FLIGHT) {
      const message = 'The scanner is busy. Try again in a moment.'
      throw new RequestError(503, 'busy', message, RETRY_AFTER_SECONDS)
    }
    this.inFlight++
    try {
      const read = async (): Promise<DecodeOutcome> => this.run(await receive())
      const room = Math.min(size ?? Infinity, MAX_PICTURE_BYTES)
      return await (room <= SMALL_UPLOAD_BYTES ? read() : this.memory.runExclusive(read, room))
    } finally {
      this.inFlight--
    }
  }

  private async run(bytes: Buffer): Promise<DecodeOutcome> {
    const { width, height } = await measurePicture(bytes)
    const pool = (this.pool ??= new Piscina({
      filename: workerFile('decode'),
      minThreads: 1,
      maxThreads: THREADS,
      idleTimeout: IDLE_THREAD_MS,
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
    }))
    // A large buffer has its memory to itself, and can be handed over without a copy.
    const transferList = bytes.length > SMALL_UPLOAD_BYTES ? [bytes.buffer as ArrayBuffer] : []
    const read = (): Promise<DecodeOutcome> =>
      pool.run({ bytes, longestSide: Math.max(width, height) }, { transferList })
    return width * height > MAX_PIXELS_SIDE_BY_SIDE
      ? this.hugePictureTurn.runExclusive(read)
      : read()
  }
}
