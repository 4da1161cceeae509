import { buffer } from 'node:stream/consumers'
import iconv from 'iconv-lite'
import { limitedBody, request, requireSuccess } from './request'
import type { NewsFeed } from './sources-file'

const MAX_MEGABYTES = 5

function decode(bytes: Buffer, contentType: string | undefined): string {
  const charset =
    /charset="?([\w-]+)/i.exec(contentType ?? '')?.[1] ??
    /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 200))?.[1]
  return iconv.decode(bytes, charset && iconv.encodingExists(charset) ? charset : 'utf8')
}

/** A feed's text. */
export function downloadFeed(feed: NewsFeed): Promise<string> {
  return request(feed.url, feed, async (response) => {
    requireSuccess(response)
    const bytes = await buffer(limitedBody(response, MAX_MEGABYTES))
    return decode(bytes, response.headers['content-type'])
  })
}
