import { availableParallelism } from 'node:os'
import { type BarcodeFormat, printedBarcode } from '@set-tracker/domain'
import { Piscina } from 'piscina'
import { RequestError } from '../core/errors'
import type { DecodeJob, DecodeOutcome } from '../decoder/decode-picture'
import { workerFile } from '../package-files'

export const MAX_PICTURE_BYTES = 15 * 1024 * 1024
export const MAX_PICTURES_IN_FLIGHT = 24
const MAX_PIXELS = 60_000_000
const MIN_SIDE = 2
const FORMATS = ['jpeg', 'png', 'webp']
const THREADS = availableParallelism() > 2 ? 2 : 1
const IDLE_THREAD_MS = 10 * 60_000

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
async function prepareJob(bytes: Buffer): Promise<DecodeJob> {
  // Loaded on first use, which keeps it out of every command's start-up.
  const { default: sharp } = await import('sharp')
  if (bytes.length === 0) throw notAPicture()
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null)
  if (!header || !FORMATS.includes(header.format)) throw notAPicture()
  if (header.width * header.height > MAX_PIXELS) throw pictureTooLarge()
  if (Math.min(header.width, header.height) < MIN_SIDE) throw nothingRead()
  return { bytes, longestSide: Math.max(header.width, header.height) }
}

/** Reads barcodes on worker threads, which start with the first picture. */
export class BarcodeDecoder {
  private pool?: Piscina<DecodeJob, DecodeOutcome>
  private inFlight = 0

  async decode(bytes: Buffer): Promise<{ code: string; format: BarcodeFormat }> {
    const outcome = await this.run(bytes)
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

  private async run(bytes: Buffer): Promise<DecodeOutcome> {
    if (this.inFlight >= MAX_PICTURES_IN_FLIGHT) {
      throw new RequestError(503, 'busy', 'The scanner is busy. Try again in a moment.', 2)
    }
    this.inFlight++
    try {
      const job = await prepareJob(bytes)
      this.pool ??= new Piscina({
        filename: workerFile('decode'),
        minThreads: 1,
        maxThreads: THREADS,
        idleTimeout: IDLE_THREAD_MS,
      })
      return await this.pool.run(job)
    } finally {
      this.inFlight--
    }
  }
}
