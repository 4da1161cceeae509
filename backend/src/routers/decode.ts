import multipart from '@fastify/multipart'
import { decodeApi } from '@set-tracker/domain'
import type { FastifyRequest } from 'fastify'
import { invalidRequest } from '../core/errors'
import {
  BarcodeDecoder,
  MAX_PICTURE_BYTES,
  notAPicture,
  pictureTooLarge,
} from '../services/decoding'
import { route, type Router } from './route'

async function receivePicture(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw notAPicture()
  const refuse = (error: unknown): never => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw pictureTooLarge()
    throw invalidRequest('The upload was incomplete. Send the picture again.')
  }
  const file = await request.file().catch(refuse)
  if (file?.fieldname !== 'image') throw invalidRequest('Send the picture in the field "image".')
  return file.toBuffer().catch(refuse)
}

export const decodeRouter: Router = async (api) => {
  await api.register(multipart, {
    limits: { fileSize: MAX_PICTURE_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  })
  const decoder = new BarcodeDecoder()
  api.addHook('onClose', () => decoder.close())

  route(api, decodeApi.decodeBarcode, async ({ request }) =>
    decoder.decode(await receivePicture(request)),
  )
}
