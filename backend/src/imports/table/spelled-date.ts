import dayjs from 'dayjs'
import customParseFormat from 'dayjs/plugin/customParseFormat.js'
import { LRUCache } from 'lru-cache'

dayjs.extend(customParseFormat)

export type DateOrder = 'day-first' | 'month-first'

export type SpelledDate =
  /** `instant` is midnight UTC where no time is given. */
  | { kind: 'date'; date: string; instant: string }
  /** "03/07/2025" with nothing to settle it. */
  | { kind: 'ambiguous' }
  | { kind: 'invalid' }

const LONGEST_DATE = 64
const TIME =
  /(?:T|,?\s+)(\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?:\s?[AP]M)?)\s*(Z|UTC|GMT|[+-]\d{2}:?\d{2})?$/i
const YEAR_FIRST = ['YYYY M D', 'YYYYMMDD']
const MONTH_NAMED = ['D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY', 'D MMM YY']

function parse(words: string, formats: string[]): string | null {
  const day = dayjs(words, formats, true)
  return day.isValid() ? day.format('YYYY-MM-DD') : null
}

/** "05-MAR-24" and "March 5th, 2024" become "5 Mar 24" and "March 5 2024". */
function toWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim()
    .replace(/\b0(?=\d\b(?!$))|(?<=^\d{4} .* )0(?=\d$)/g, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[a-z]/, (initial) => initial.toUpperCase())
}

function interpret(text: string, usualOrder?: DateOrder): SpelledDate {
  const [timeText = '', time = '0:00', zone = 'Z'] = TIME.exec(text) ?? []
  const words = toWords(text.slice(0, text.length - timeText.length))
  const found = (date: string | null): SpelledDate => {
    const instant = new Date(`${date?.replaceAll('-', '/')} ${time} ${zone}`)
    if (date === null || Number.isNaN(instant.getTime())) return { kind: 'invalid' }
    return { kind: 'date', date, instant: instant.toISOString() }
  }

  if (/^\d{4}/.test(words)) return found(parse(words, YEAR_FIRST))
  if (/[a-z]/.test(words)) return found(parse(words, MONTH_NAMED))
  const dayFirst = parse(words, ['D M YYYY', 'D M YY'])
  const monthFirst = parse(words, ['M D YYYY', 'M D YY'])
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return found(dayFirst ?? monthFirst)
  if (!usualOrder) return { kind: 'ambiguous' }
  return found(usualOrder === 'day-first' ? dayFirst : monthFirst)
}

/** A file repeats a few dates many times, and each is slow to interpret. */
const recentReadings = new LRUCache<string, SpelledDate>({ max: 5000 })

/** `usualOrder`, from a file's other rows or its maker's habit, settles only "03/07/2025". */
export function readSpelledDate(text: string, usualOrder?: DateOrder): SpelledDate {
  if (text.length > LONGEST_DATE) return { kind: 'invalid' }
  const key = `${usualOrder} ${text}`
  const reading = recentReadings.get(key) ?? interpret(text, usualOrder)
  recentReadings.set(key, reading)
  return reading
}

/** "25/03/2025" can only be day first. */
export function provenDateOrder(text: string): DateOrder | null {
  const [, first, second] = /^(\d\d?)[\s./-]+(\d\d?)[\s./-]+\d\d/.exec(text)?.map(Number) ?? []
  if (!first || !second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return null
  return first > 12 ? 'day-first' : second > 12 ? 'month-first' : null
}
