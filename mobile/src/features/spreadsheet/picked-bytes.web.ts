import type { DocumentPickerAsset } from 'expo-document-picker'

export function readPickedBytes({ uri, file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  URL.revokeObjectURL(uri)
  return new Response(file).arrayBuffer()
}
