export async function openPictureFile(uri: string): Promise<Blob> {
  const blob = await (await fetch(uri)).blob()
  URL.revokeObjectURL(uri)
  return blob
}
