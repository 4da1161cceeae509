import { utcDate } from '@set-tracker/domain'
import { advanceStatuses } from '../imports/status'
import type { Context } from '../services/context'
import { importFileSource } from '../services/file-sources'
import { dropOldNews, importNewsFeed } from '../services/news'
import { forgetOldOpenings } from '../services/refresh-requests'
import { recordAllSnapshots } from '../services/snapshots'
import { type NamedSource, sourceId } from '../services/source-runs'
import type { Sources } from '../sources/sources-file'
import type { DailyJob } from './scheduler'

/** A job each, so that a source that fails or hangs holds up no other. */
function jobsFor<Source extends NamedSource>(
  sources: Source[],
  run: (context: Context, source: Source) => Promise<unknown>,
): DailyJob[] {
  return sources.map((source) => ({
    name: sourceId(source),
    run: (context) => run(context, source),
  }))
}

export function dailyJobs({ files, news }: Sources): DailyJob[] {
  return [
    ...jobsFor(files, importFileSource),
    ...jobsFor(news, importNewsFeed),
    { name: 'old-news', run: dropOldNews },
    { name: 'old-openings', run: forgetOldOpenings },
    { name: 'statuses', run: ({ db, now }) => advanceStatuses(db, utcDate(now())) },
    { name: 'snapshots', run: recordAllSnapshots },
  ]
}
