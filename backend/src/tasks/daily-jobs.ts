import { newsJob } from './news-job'
import { utcDate } from '@set-tracker/domain'
import { advanceStatuses } from '../imports/status'
import { recordAllSnapshots } from '../services/snapshots'
import type { DailyJob } from './scheduler'

export const dailyJobs: DailyJob[] = [
  newsJob,
  { name: 'statuses', run: ({ db, now }) => advanceStatuses(db, utcDate(now())) },
  { name: 'opening-snapshots', run: recordAllSnapshots },
  { name: 'closing-snapshots', dueFrom: '23:50', run: recordAllSnapshots },
]
