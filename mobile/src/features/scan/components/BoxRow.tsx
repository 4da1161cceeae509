import { printedBarcode } from '@set-tracker/domain'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import type { ReactNode } from 'react'
import { ListRow, Picture } from '@/components/ui'
import type { Box } from '../tray'

interface Props {
  box: Box
  copies?: number
  trailing: ReactNode
}

export function BoxRow({ box, copies, trailing }: Props): ReactNode {
  return box.set ? (
    <ListRow
      title={box.set.name}
      detail={copies ? `${box.set.setNumber} × ${copies}` : box.set.setNumber}
      leading={<Picture url={box.set.imageUrl} />}
      trailing={trailing}
    />
  ) : (
    <ListRow
      title="Not in the catalogue"
      detail={printedBarcode(box.ean13).code}
      leading={<Picture url={null} placeholder={CircleQuestionMark} />}
      trailing={trailing}
    />
  )
}
