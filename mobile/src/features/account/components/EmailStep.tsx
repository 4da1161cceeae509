import { zodResolver } from '@hookform/resolvers/zod'
import { accountApi } from '@set-tracker/domain'
import type { ReactNode } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { Button, Card, Column, Text, TextField } from '@/components/ui'
import { type SentCode, useRequestCode, useSampleAccount } from '../hooks/useSignIn'

interface Props {
  initialEmail: string
  onSent: (code: SentCode) => void
}

export function EmailStep({ initialEmail, onSent }: Props): ReactNode {
  const request = useRequestCode()
  const sampleAccount = useSampleAccount()
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(accountApi.requestCode.body),
    defaultValues: { email: initialEmail },
  })

  function submit(): void {
    if (request.isPending) return
    void handleSubmit(({ email }) => request.mutate(email, { onSuccess: onSent }))()
  }

  return (
    <Column gap="md">
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label="E-mail address"
            hint="No password needed. A new address starts a new account."
            placeholder="you@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message ?? request.error?.message}
            onChangeText={(text) => {
              if (request.isError) request.reset()
              field.onChange(text)
            }}
            onSubmitEditing={submit}
          />
        )}
      />
      <Button label="Send code" busy={request.isPending} onPress={submit} />
      {sampleAccount !== undefined && (
        <Card label="Just looking?">
          <Text>On this server, {sampleAccount} has a sample collection.</Text>
          <Button
            compact
            kind="secondary"
            label="Try the sample collection"
            disabled={request.isPending}
            onPress={() => {
              setValue('email', sampleAccount)
              submit()
            }}
          />
        </Card>
      )}
    </Column>
  )
}
