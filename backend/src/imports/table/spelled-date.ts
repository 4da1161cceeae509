import dayjs from 'dayjs'
import customParseFormat from 'dayjs/plugin/customParseFormat.js'

dayjs.extend(customParseFormat)

export type DateOrder = 'day-first' | 'month-first'

export type SpelledDate =
  /** `instant` is midnight UTC where no time is given; `order` is the one that the text proves. */
  | { kind: 'date'; date: string; instant: string; order: DateOrder | null }
  /** "03/07/2025" with nothing to settle it. */
  | { kind: 'ambiguous' }
  | { kind: 'invalid' }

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

/** `usualOrder`, from a file's other rows or its maker's habit, settles only "03/07/2025". */
export function readSpelledDate(text: string, usualOrder?: DateOrder): SpelledDate {
  const [timeText = '', time = '0:00', zone = 'Z'] = TIME.exec(text) ?? []
  const words = toWords(text.slice(0, text.length - timeText.length))
  const found = (date: string | null, order: DateOrder | null): SpelledDate => {
    const instant = new Date(`${date?.replaceAll('-', '/')} ${time} ${zone}`)
    if (date === null || Number.isNaN(instant.getTime())) return { kind: 'invalid' }
    return { kind: 'date', date, instant: instant.toISOString(), order }
  }

  if (/^\d{4}/.test(words)) return found(parse(words, YEAR_FIRST), null)
  if (/[a-z]/.test(words)) return found(parse(words, MONTH_NAMED), null)
  const dayFirst = parse(words, ['D M YYYY', 'D M YY'])
  const monthFirst = parse(words, ['M D YYYY', 'M D YY'])
  if (dayFirst === monthFirst) return found(dayFirst, null)
  if (monthFirst === null) return found(dayFirst, 'day-first')
  if (dayFirst === null) return found(monthFirst, 'month-first')
  if (!usualOrder) return { kind: 'ambiguous' }
  return found(usualOrder === 'day-first' ? dayFirst : monthFirst, null)
}
