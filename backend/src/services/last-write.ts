import type { EditStamp } from '@set-tracker/domain'
import type { OwnedItemRow } from '../db/tables/collection'

export type Write = Pick<OwnedItemRow, 'updated_at' | 'last_device_id' | 'last_sequence'>

/** Dates an edit by the server's clock alone. */
export function writeOf({ editAgeMs = 0, deviceId, sequence }: EditStamp, now: Date): Write {
  return {
    updated_at: new Date(Math.max(now.getTime() - editAgeMs, 0)).toISOString(),
    last_device_id: deviceId ?? null,
    last_sequence: sequence ?? null,
  }
}

/** Delays make ages inexact, so two edits from one device are ordered by their numbers. */
export function judgeWrite(write: Write, standing: Write): 'wins' | 'repeated' | 'superseded' {
  const isSameDevice =
    write.last_device_id !== null && write.last_device_id === standing.last_device_id
  if (isSameDevice && write.last_sequence !== null && standing.last_sequence !== null) {
    return write.last_sequence > standing.last_sequence ? 'wins' : 'repeated'
  }
  return write.updated_at >= standing.updated_at ? 'wins' : 'superseded'
}

/** The row after a winning write. Its time never moves back. */
export function stampRow(row: OwnedItemRow, write: Write): OwnedItemRow {
  const updated_at = write.updated_at > row.updated_at ? write.updated_at : row.updated_at
  return { ...row, ...write, updated_at }
}
