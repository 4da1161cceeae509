import type { NewsTag } from '@set-tracker/domain'
import type { BadgeTone } from '@/components/ui'

export const TAGS: Record<NewsTag, { label: string; tone: BadgeTone }> = {
  rumour: { label: 'Rumour', tone: 'caution' },
  leak: { label: 'Leak', tone: 'accent' },
  official: { label: 'Official', tone: 'gain' },
}
