import iconv from 'iconv-lite'

const MAX_MEGABYTES = 5
const TIMEOUT_MS = 15_000

function decode(bytes: Buffer, contentType: string | null): string {
  const charset =
    /charset="?([\w-]+)/i.exec(contentType ?? '')?.[1] ??
    /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 200))?.[1]
  return iconv.decode(bytes, charset && iconv.encodingExists(charset) ? charset : 'utf8')
}

/** A feed's text. The time-out covers the whole download. */
export async function downloadFeed(url: string, timeoutMs = TIMEOUT_MS): Promise<string> {
  const response = await fetch(url, {
    headers: { 'user-agent': 'set-tracker' },
    signal: AbortSignal.timeout(timeoutMs),
  })
  if (!response.ok || !response.body) {
    await response.body?.cancel()
    throw new Error(`The feed answered ${response.status}.`)
  }

  const chunks: Uint8Array[] = []
  let size = 0
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    size += chunk.length
    if (size > MAX_MEGABYTES * 1024 * 1024)
      throw new Error(`The feed is larger than ${MAX_MEGABYTES} MB.`)
    chunks.push(chunk)
  }
  return decode(Buffer.concat(chunks), response.headers.get('content-type'))
}
