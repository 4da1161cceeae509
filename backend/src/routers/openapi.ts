import swagger from '@fastify/swagger'
import type { Endpoint } from '@set-tracker/domain'
import type { FastifyInstance } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { version } from '../../../package.json'
import { route } from './route'

const getOpenApi = {
  method: 'GET',
  path: '/openapi.json',
  summary: 'This description',
  isPublic: true,
  reply: z.looseObject({}),
} as const satisfies Endpoint

export async function describeApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Set Tracker API', version },
      servers: [{ url: '/api' }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  })
  route(api, getOpenApi, () => ({ ...api.swagger() }))
}
