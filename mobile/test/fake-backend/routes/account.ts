import { accountApi } from '@set-tracker/domain'

export default function accountRoutes(backend) {
  backend.user = {
    id: '7f1f6f0e-3b1a-4c57-9d59-2f0c6a1d4e10',
    email: 'collector@example.com',
    currency: 'USD',
    pushToken: null,
    notificationsEnabled: true,
    createdAt: '2026-01-01T00:00:00.000Z',
  }
  backend.serve(accountApi.getMe, () => backend.user)
}
