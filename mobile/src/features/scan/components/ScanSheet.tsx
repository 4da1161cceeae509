import type { ReactNode } from 'react'
import { SetRow } from '@/components/sets/SetRow'
import { Button, Column, Dialog, Text } from '@/components/ui'
import { SetFinder } from '@/features/explore'
import type { Scanner } from '../hooks/useScanner'
import { PROBLEMS } from '../problems'
import { CodeForm } from './CodeForm'

/** Every branch is the same `Dialog`, since iOS cannot close one modal while it opens another. */
export function ScanSheet({ scanner }: { scanner: Scanner }): ReactNode {
  const { sheet, show, search, accept } = scanner
  const close = (): void => show(null)
  if (!sheet) return null

  switch (sheet.kind) {
    case 'typing':
      return (
        <Dialog title="Type the barcode" onClose={close}>
          <CodeForm scanner={scanner} problem={sheet.problem} />
        </Dialog>
      )
    case 'choice':
      return (
        <Dialog title="Which set is it?" onClose={close}>
          <Text>These sets share one barcode. Choose the one on your box.</Text>
          <Column>
            {sheet.sets.map((set) => (
              <SetRow key={set.setNumber} set={set} onPress={() => accept(set)} />
            ))}
          </Column>
        </Dialog>
      )
    case 'search':
      return (
        <Dialog title="Add a box by search" onClose={close}>
          <SetFinder initialText={sheet.q} onChoose={accept} />
        </Dialog>
      )
    case 'problem': {
      const { title, advice, steps } = PROBLEMS[sheet.problem]
      const buttons = {
        scan: { label: 'Scan again', onPress: close },
        type: { label: 'Type the code', onPress: () => show({ kind: 'typing' }) },
        search: { label: 'Search by name or number', onPress: () => search() },
      }
      return (
        <Dialog title={title} onClose={close}>
          <Text>{advice}</Text>
          <Column gap="sm">
            {steps.map((step, rank) => (
              <Button key={step} kind={rank === 0 ? 'primary' : 'neutral'} {...buttons[step]} />
            ))}
          </Column>
        </Dialog>
      )
    }
  }
}
