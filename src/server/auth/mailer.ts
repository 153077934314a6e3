import { createTransport } from 'nodemailer'
import { createRefusal } from '../../shared/protocol/errors'
import type { MailConfig } from './auth-config'
import { EXTERNAL_REQUEST_TIMEOUT_MS } from './external-service'

export interface MailMessage {
  to: string
  subject: string
  text: string
  html: string
}

export interface Mailer {
  /** Throws an `emailRejected` refusal when the recipient is permanently refused. */
  sendMail(message: MailMessage): Promise<void>
}

export function createSmtpMailer(config: MailConfig): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    dnsTimeout: EXTERNAL_REQUEST_TIMEOUT_MS,
    connectionTimeout: EXTERNAL_REQUEST_TIMEOUT_MS,
    greetingTimeout: EXTERNAL_REQUEST_TIMEOUT_MS,
    socketTimeout: EXTERNAL_REQUEST_TIMEOUT_MS
  })
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: config.MAIL_FROM }).catch(error => {
        const isRecipientRejected = error.command === 'RCPT TO' && error.responseCode >= 500
        if (isRecipientRejected) throw createRefusal('emailRejected')
        // The server's reply can quote the address, so only its codes may reach the log.
        throw new Error(
          `SMTP command ${error.command} failed: ${error.code}, status ${error.responseCode ?? 'none'}`
        )
      })
    }
  }
}
