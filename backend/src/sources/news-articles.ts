import type { NewsTag } from '@set-tracker/domain'
import { compile } from 'html-to-text'
import type { NewArticle } from '../repositories/news'
import type { FeedEntry } from './feed-entries'
import type { NewsFeed } from './sources-file'

const TITLE_LENGTH = 200
const SUMMARY_LENGTH = 400
const URL_LENGTH = 2000

const TRACKING_PARAMETER = /^(utm_.*|mc_[ce]id|fbclid|gclid|dclid|msclkid|igshid|_hsenc|_hsmi)$/i

// The least certain word wins: "official pictures leaked" is a leak.
const TAG_WORDS: [NewsTag, RegExp][] = [
  ['rumour', /\brumou?r(s|ed)?\b/i],
  ['leak', /\bleak(s|ed)?\b/i],
  ['official', /\bofficial(ly)?\b/i],
]

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', format: 'inline' },
    ...['img', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'ul', 'li', 'td'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
})

function plainText(html: string | undefined, maxLength: number): string {
  const text = htmlToText(html ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
  const characters = [...text]
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`
    : text
}

/** The address without tracking, so that one story has one. Null unless it is http or https. */
function storyAddress(link: string | undefined, feedUrl: string): string | null {
  if (!link || link.length > URL_LENGTH || !URL.canParse(link, feedUrl)) return null
  const url = new URL(link, feedUrl)
  if (url.protocol !== 'http:' && url.protocol !== 'https:') return null
  url.search = url.search
    .slice(1)
    .split('&')
    .filter((pair) => !TRACKING_PARAMETER.test(pair.split('=')[0] ?? ''))
    .join('&')
  url.hash = ''
  return url.href
}

function tagIn(text: string): NewsTag | undefined {
  return TAG_WORDS.find(([, words]) => words.test(text))?.[0]
}

/** Null for an entry with no title or no usable link. */
export function toArticle(entry: FeedEntry, feed: NewsFeed, now: Date): NewArticle | null {
  const url = storyAddress(entry.link, feed.url)
  const title = plainText(entry.title, TITLE_LENGTH)
  if (!url || !title) return null
  // A date in the future would hold its story at the top of the list.
  const published = new Date(entry.date ?? NaN)
  return {
    source: feed.name,
    title,
    summary: plainText(entry.summary, SUMMARY_LENGTH),
    url,
    tag: feed.tag ?? tagIn(entry.categories.join(' ')) ?? tagIn(title) ?? 'official',
    publishedAt: (published < now ? published : now).toISOString(),
  }
}
