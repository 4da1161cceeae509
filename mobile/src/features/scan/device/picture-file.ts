import { File } from 'expo-file-system'

/** Expo's `fetch` uploads a `File`, and not React Native's `{ uri }` form part. */
export function openPictureFile(uri: string): Promise<Blob> {
  return Promise.resolve(new File(uri))
}
