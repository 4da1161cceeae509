import { decodeApi, offlineIndexApi } from '@set-tracker/domain'

export default function scanRoutes(backend) {
  backend.codeInPicture = '5702017153186'
  backend.indexedSets = []
  backend.serve(decodeApi.decodeBarcode, () => ({
    code: backend.codeInPicture,
    format: backend.codeInPicture.length === 12 ? 'UPC-A' : 'EAN-13',
  }))
  backend.serve(offlineIndexApi.getOfflineIndex, () => ({ items: backend.indexedSets }))
}
