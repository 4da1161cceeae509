import {
  exportFileName,
  MAX_SPREADSHEET_BYTES,
  SPREADSHEET_TOO_LARGE,
  spreadsheetApi,
  utcDate,
} from '@set-tracker/domain'
import { errorCodes } from 'fastify'
import { invalidRequest, RequestError } from '../core/errors'
import { exportCollection } from '../services/collection-export'
import { importCollection, listImports, undoImport } from '../services/collection-import'
import { route, type Router } from './route'

const SPREADSHEET_TYPES = ['text/csv', 'text/tab-separated-values', 'text/plain']

function explainUploadFault(error: unknown): unknown {
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return new RequestError(413, 'too_large', SPREADSHEET_TOO_LARGE)
  }
  if (error instanceof errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE) {
    return new RequestError(415, 'unsupported_type', "Send the file's bytes as text/csv.")
  }
  return error
}

export const spreadsheetRouter: Router = (api, context) => {
  api.removeContentTypeParser('text/plain')
  api.addContentTypeParser(
    SPREADSHEET_TYPES,
    { parseAs: 'buffer', bodyLimit: MAX_SPREADSHEET_BYTES },
    (_request, bytes, done) => done(null, bytes),
  )
  api.setErrorHandler((error) => {
    throw explainUploadFault(error)
  })

  route(api, spreadsheetApi.importCollection, ({ user, query, request: { body } }) => {
    if (body && !Buffer.isBuffer(body)) throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()
    if (!Buffer.isBuffer(body) || body.length === 0) throw invalidRequest('The file is empty.')
    return importCollection(context, user, body, query)
  })
  route(api, spreadsheetApi.listImports, async ({ user }) => ({
    items: await listImports(context, user),
  }))
  route(api, spreadsheetApi.undoImport, ({ user, params }) => undoImport(context, user, params.id))
  route(api, spreadsheetApi.exportCollection, async ({ user, reply }) => {
    const csv = await exportCollection(context, user)
    const name = exportFileName(utcDate(context.now()))
    reply.type('text/csv; charset=utf-8')
    reply.header('content-disposition', `attachment; filename="${name}"`)
    return csv
  })
}
