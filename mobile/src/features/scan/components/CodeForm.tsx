import { type ReactNode, useState } from 'react'
import { Button, Column, TextField } from '@/components/ui'
import type { Scanner } from '../hooks/useScanner'
import { type Problem, PROBLEMS } from '../problems'

interface Props {
  scanner: Scanner
  problem: Problem | undefined
}

export function CodeForm({ scanner, problem }: Props): ReactNode {
  const [text, setText] = useState('')
  const isBlank = text.trim() === ''
  const submit = (): void => {
    if (!isBlank) scanner.scanTyped(text)
  }
  return (
    <>
      <TextField
        autoFocus
        label="Barcode or set number"
        hint="The 12 or 13 digits under the bars, or the number on the front."
        error={problem && `${PROBLEMS[problem].title}. ${PROBLEMS[problem].advice}`}
        inputMode="numeric"
        enterKeyHint="search"
        maxLength={40}
        value={text}
        onChangeText={(typed) => {
          setText(typed)
          scanner.show({ kind: 'typing' })
        }}
        onSubmitEditing={submit}
      />
      <Column gap="sm">
        <Button
          label="Find set"
          busy={scanner.progress !== 'idle'}
          disabled={isBlank}
          onPress={submit}
        />
        <Button kind="link" label="Search by name or number" onPress={() => scanner.search()} />
      </Column>
    </>
  )
}
