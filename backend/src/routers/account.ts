import { accountApi } from '@set-tracker/domain'
import { route, type Router } from './route'

export const accountRouter: Router = (api) => {
  route(api, accountApi.getMe, ({ user }) => user)
}
