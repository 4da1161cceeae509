import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@set-tracker/domain'
import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { CodeField } from 'react-native-confirmation-code-field'
import { Button, Column, Field, inputBox, Row, Text } from '@/components/ui'
import { colors, space } from '@/theme'
import { type SentCode, useRequestCode, useVerifyCode } from '../hooks/useSignIn'

interface Props {
  sent: SentCode
  onChangeAddress: () => void
}

export function CodeStep({ sent: { email, delivery }, onChangeAddress }: Props): ReactNode {
  const [code, setCode] = useState('')
  const verify = useVerifyCode(email)
  const resend = useRequestCode()
  const lifetime = `It works for ${SIGN_IN_CODE_MINUTES} minutes.`

  function enter(text: string): void {
    if (verify.isPending) return
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
    setCode(digits)
    verify.reset()
    if (digits.length < SIGN_IN_CODE_LENGTH) return
    resend.reset()
    verify.mutate(digits, { onError: () => setCode('') })
  }

  function sendAgain(): void {
    verify.reset()
    setCode('')
    resend.mutate(email)
  }

  return (
    <Column gap="md">
      <Text role="heading" variant="title">
        Enter your code
      </Text>
      <Text>
        {delivery === 'email'
          ? `We sent a code to ${email}.`
          : `This server sends no e-mail. The code for ${email} is on the server's console.`}
      </Text>
      <Field
        label="Sign-in code"
        error={(verify.error ?? resend.error)?.message}
        hint={
          verify.isPending
            ? 'Checking…'
            : resend.isSuccess
              ? `Use the new code. ${lifetime}`
              : lifetime
        }
      >
        <CodeField
          autoFocus
          aria-label="Sign-in code"
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          cellCount={SIGN_IN_CODE_LENGTH}
          // A pasted code may bring spaces with it.
          maxLength={undefined}
          value={code}
          onChangeText={enter}
          rootStyle={styles.cells}
          textInputStyle={styles.input}
          renderCell={({ index, symbol, isFocused }) => (
            <View key={index} aria-hidden style={[inputBox, styles.cell, isFocused && styles.next]}>
              <Text variant="figureLarge">{symbol}</Text>
            </View>
          )}
        />
      </Field>
      <Row spread wrap style={styles.links}>
        <Button
          compact
          kind="link"
          label="Send a new code"
          busy={resend.isPending}
          onPress={sendAgain}
        />
        <Button compact kind="link" label="Change address" onPress={onChangeAddress} />
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  // Takes back the buttons' padding, so that their words line up with the field.
  links: { marginHorizontal: -space.md },
  cells: { gap: space.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  next: { borderColor: colors.accent },
  // Safari zooms in on a focused input with smaller text.
  input: { width: '100%', fontSize: 16 },
})
