/** Lower case, without accents or punctuation: "Emmet's Café" gives "emmets", "cafe". */
export function plainWords(text: string): string[] {
  const plain = text.normalize('NFD').replace(/[\p{M}'’]/gu, '')
  return plain.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
}
