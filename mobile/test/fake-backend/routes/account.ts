import { accountApi, healthApi } from '@set-tracker/domain'
import { TOKEN } from '..'
import { Refusal } from '../refusal'

export default function accountRoutes(backend) {
  backend.user = {
    id: '7f1f6f0e-3b1a-4c57-9d59-2f0c6a1d4e10',
    email: 'collector@example.com',
    currency: 'USD',
    pushToken: null,
    notificationsEnabled: true,
    createdAt: '2026-01-01T00:00:00.000Z',
  }
  backend.signInCode = '123456'

  backend.serve(healthApi.getHealth, () => ({ status: 'ok' }))
  backend.serve(healthApi.getTime, () => ({ now: new Date().toISOString() }))
  backend.serve(accountApi.requestCode, () => ({ delivery: 'email' }))
  backend.serve(accountApi.verifyCode, ({ body }) => {
    if (body.code !== backend.signInCode)
      throw new Refusal(401, 'That code is wrong or has expired.', 'wrong_code')
    return { token: TOKEN, user: backend.user }
  })
  backend.serve(accountApi.signOut, () => undefined)
  backend.serve(accountApi.getMe, () => backend.user)
  backend.serve(accountApi.updateMe, ({ body }) => (backend.user = { ...backend.user, ...body }))
  backend.serve(accountApi.deleteMe, () => undefined)
}
