import { MINUTE_MS } from '@set-tracker/domain'

/** Most desktop browsers have no share sheet, so the file is downloaded. */
export function shareFile(fileName: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }))
  link.download = fileName
  link.click()
  // The browser reads the address after the click, and does not say when.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS)
  return Promise.resolve()
}
