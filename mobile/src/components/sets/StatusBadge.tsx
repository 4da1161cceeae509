import type { SetStatus } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Badge, type BadgeTone } from '@/components/ui'

export const STATUS_LABELS: Record<SetStatus, string> = {
  available: 'Available',
  retiring_soon: 'Retiring soon',
  retired: 'Retired',
}

const TONES: Record<SetStatus, BadgeTone> = {
  available: 'gain',
  retiring_soon: 'caution',
  retired: 'secondary',
}

export function StatusBadge({ status }: { status: SetStatus | null }): ReactNode {
  return status && <Badge label={STATUS_LABELS[status]} tone={TONES[status]} />
}
