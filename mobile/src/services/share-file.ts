import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

const APPLE_TYPES = {
  'text/plain': 'public.plain-text',
  'text/csv': 'public.comma-separated-values-text',
}

export async function shareFile(
  fileName: string,
  mimeType: keyof typeof APPLE_TYPES,
  text: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] })
}
