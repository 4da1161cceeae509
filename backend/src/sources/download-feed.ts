import { buffer } from 'node:stream/consumers'
import { decodeBuffer } from 'encoding-sniffer'
import { limitedBody, request, requireSuccess } from './request'
import type { NewsFeed } from './sources-file'

const MAX_MEGABYTES = 5
/** Further in, the sniffer would take a charset in an article's HTML for the feed's. */
const XML_DECLARATION_BYTES = 100

/** A feed's text. */
export function downloadFeed(feed: NewsFeed): Promise<string> {
  return request(feed.url, feed, async (response) => {
    requireSuccess(response)
    const bytes = await buffer(limitedBody(response, MAX_MEGABYTES))
    const charset = /charset="?([\w-]+)/i.exec(response.headers['content-type'] ?? '')?.[1]
    return decodeBuffer(bytes, {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
      maxBytes: XML_DECLARATION_BYTES,
    })
  })
}
