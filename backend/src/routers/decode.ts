import multipart from '@fastify/multipart'
import { decodeApi } from '@set-tracker/domain'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { invalidRequest, RequestError } from '../core/errors'
import {
  BarcodeDecoder,
  MAX_PICTURE_BYTES,
  notAPicture,
  pictureTooLarge,
} from '../services/decoding'
import { route, type Router } from './route'

/** An upload holds a place in the decoder's queue, so it must keep coming, and end in time. */
const STALL_MS = 5000
const MAX_UPLOAD_MS = 60_000

async function readPicture(request: FastifyRequest): Promise<Buffer> {
  const refuse = (error: unknown): never => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw pictureTooLarge()
    throw invalidRequest('The upload was incomplete. Send the picture again.')
  }
  const file = await request.file().catch(refuse)
  if (file?.fieldname !== 'image') throw invalidRequest('Send the picture in the field "image".')
  return file.toBuffer().catch(refuse)
}

function receivePicture(request: FastifyRequest, reply: FastifyReply): Promise<Buffer> {
  const deadline = Date.now() + MAX_UPLOAD_MS
  let received = request.socket.bytesRead
  return new Promise((resolve, reject) => {
    const watch = setInterval(() => {
      const isComing = request.socket.bytesRead > received
      received = request.socket.bytesRead
      if (isComing && Date.now() < deadline) return
      clearInterval(watch)
      reply.header('connection', 'close')
      reject(new RequestError(408, 'upload_too_slow', 'The upload was too slow. Try again.'))
    }, STALL_MS)
    void readPicture(request)
      .then(resolve, reject)
      .finally(() => clearInterval(watch))
  })
}

export const decodeRouter: Router = async (api) => {
  await api.register(multipart, {
    limits: { fileSize: MAX_PICTURE_BYTES, files: 1, fields: 5, fieldSize: 1024 },
  })
  const decoder = new BarcodeDecoder()
  api.addHook('onClose', () => decoder.close())

  route(api, decodeApi.decodeBarcode, ({ request, reply }) => {
    if (!request.isMultipart()) throw notAPicture()
    return decoder.decode({
      size: Number(request.headers['content-length']) || undefined,
      receive: () => receivePicture(request, reply),
    })
  })
}
