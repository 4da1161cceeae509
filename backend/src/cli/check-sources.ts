import { checkFileSource, checkNewsFeed, checkPriceApi } from '../services/source-checks'
import { readSourcesToContact } from '../sources/sources-file'
import { printNoSources, printOutcome } from './source-outcomes'
import { withContext } from './with-context'

export function checkSources({ set }: { set: string }): Promise<void> {
  return withContext(async (context) => {
    const { files, priceApis, news } = readSourcesToContact(context.settings.dataDir)
    const checks = [
      ...files.map((source) => printOutcome(source, checkFileSource(context, source))),
      ...priceApis.map((api) => printOutcome(api, checkPriceApi(context, api, set))),
      ...news.map((feed) => printOutcome(feed, checkNewsFeed(context, feed))),
    ]
    if (checks.length === 0) printNoSources(context)
    await Promise.all(checks)
  })
}
