import { normalizeIP } from '@fastify/rate-limit'
import { accountApi } from '@set-tracker/domain'
import { changeSettings, deleteAccount } from '../services/account'
import { endSession } from '../services/sessions'
import { sendCode, signInWithCode } from '../services/sign-in'
import { bearerToken } from './authentication'
import { route, type Router } from './route'

export const accountRouter: Router = (api, context) => {
  route(api, accountApi.requestCode, async ({ body, request }) => {
    await sendCode(context, body.email, normalizeIP(request.ip))
    return { delivery: context.mailer ? ('email' as const) : ('console' as const) }
  })
  route(api, accountApi.verifyCode, ({ body, request }) =>
    signInWithCode(context, body, normalizeIP(request.ip)),
  )
  route(api, accountApi.signOut, ({ user, request }) =>
    endSession(context, user, bearerToken(request)),
  )
  route(api, accountApi.getMe, ({ user }) => user)
  route(api, accountApi.updateMe, ({ user, body }) => changeSettings(context, user, body))
  route(api, accountApi.deleteMe, ({ user }) => deleteAccount(context, user))
}
