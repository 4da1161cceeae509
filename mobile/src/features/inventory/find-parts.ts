import type { SetPart } from '@set-tracker/domain'

/** Catalogues write "2 x 4", and people type "2x4". */
function fold(text: string): string {
  return text.toLowerCase().replace(/(\d)\s*[x×]\s*(?=\d)/g, '$1x')
}

/** The parts whose colour, name or number hold every word of the search. */
export function findParts<Part extends SetPart>(parts: readonly Part[], search: string): Part[] {
  const words = fold(search).split(/\s+/)
  return parts.filter(({ color, name, partId }) => {
    const text = fold(`${color} ${name} ${partId}`)
    return words.every((word) => text.includes(word))
  })
}
