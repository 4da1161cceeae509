import type { DocumentPickerAsset } from 'expo-document-picker'
import { File } from 'expo-file-system'

/** Bytes and not text, because the server works out the file's encoding. */
export function readPickedBytes({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer()
}
