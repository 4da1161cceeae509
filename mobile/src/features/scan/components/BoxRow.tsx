import { printedBarcode } from '@set-tracker/domain'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import type { ReactNode } from 'react'
import { ListRow, Picture } from '@/components/ui'
import type { TrayLine } from '../tray'

interface Props {
  line: TrayLine
  titleLines?: number
  trailing?: ReactNode
}

function describeLine(line: TrayLine): string {
  if (!line.set) return printedBarcode(line.ean13).code
  const copies = line.boxIds.length
  return copies > 1 ? `${line.set.setNumber} × ${copies}` : line.set.setNumber
}

export function BoxRow({ line, ...row }: Props): ReactNode {
  const { set } = line
  return (
    <ListRow
      title={set?.name ?? 'Not in the catalogue'}
      detail={describeLine(line)}
      leading={
        <Picture url={set?.imageUrl ?? null} placeholder={set ? undefined : CircleQuestionMark} />
      }
      {...row}
    />
  )
}
