import { healthApi, SAMPLE_ACCOUNT } from '@set-tracker/domain'
import { hasSample } from '../repositories/sample'
import { route, type Router } from './route'

export const healthRouter: Router = (api, context) => {
  const { db, mailer } = context
  route(api, healthApi.getHealth, async () => {
    // With a mail server, the sample account's code would reach nobody.
    const offersSample = (await hasSample(db)) && !mailer
    return { status: 'ok' as const, ...(offersSample && { sampleAccount: SAMPLE_ACCOUNT }) }
  })
  route(api, healthApi.getTime, () => ({ now: context.now().toISOString() }))
}
