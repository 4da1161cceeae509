import type { Settings } from './settings'

export interface Mailer {
  send(message: { to: string; subject: string; text: string }): Promise<void>
}

// Shorter than the app's time-out, so that the user hears of a mail server that hangs.
const SMTP_TIMEOUT_MS = 8000

export async function createMailer(mail: NonNullable<Settings['mail']>): Promise<Mailer> {
  // Loaded on use, which keeps it out of every command's start-up.
  const { createTransport } = await import('nodemailer')
  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })
  return {
    async send(message) {
      await transport.sendMail({ ...message, from: mail.from })
    },
  }
}
