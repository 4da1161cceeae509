import dayjs from 'dayjs'

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const STALE_AFTER_HOURS = 168

/** The calendar date (YYYY-MM-DD) of an instant in UTC, which is the server's calendar. */
export function utcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10)
}

/** The calendar date of an instant on this device. */
export function localDate(instant: Date): string {
  return dayjs(instant).format('YYYY-MM-DD')
}

export function addDays(date: string, days: number): string {
  return utcDate(new Date(Date.parse(date) + days * DAY_MS))
}

export function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS
}

export function isStale(fetchedAt: string, now: Date): boolean {
  return dayjs(now).diff(fetchedAt, 'hour', true) > STALE_AFTER_HOURS
}

/** "4 January", with the year when it is not this one. The day is the same in every time zone. */
export function formatDate(dateOrInstant: string, now: Date): string {
  const day = dayjs(dateOrInstant.slice(0, 10))
  return day.format(day.year() === now.getFullYear() ? 'D MMMM' : 'D MMMM YYYY')
}

/** "today", "2 days ago", "3 months ago" */
export function formatAge(instant: string, now: Date): string {
  const ago = (unit: 'year' | 'month' | 'day'): string | null => {
    const count = dayjs(now).diff(instant, unit)
    return count > 0 ? `${count} ${unit}${count === 1 ? '' : 's'} ago` : null
  }
  return ago('year') ?? ago('month') ?? ago('day') ?? 'today'
}
