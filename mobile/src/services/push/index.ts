import type { PushGateway } from './gateway'
import { LocalPushGateway } from './local-gateway'

export type { PushGateway }
export { LOCAL_PUSH_TOKEN } from './local-gateway'

export const pushGateway: PushGateway = new LocalPushGateway()
