/** Most desktop browsers have no share sheet, so the text is downloaded. */
export function shareText(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a')
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`
  link.download = fileName
  link.click()
  return Promise.resolve()
}
