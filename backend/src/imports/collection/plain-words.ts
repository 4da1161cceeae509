import { foldText } from '@set-tracker/domain'

/** Lower case, without accents or punctuation: "Emmet's Café" gives "emmets", "cafe". */
export function plainWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? []
}
