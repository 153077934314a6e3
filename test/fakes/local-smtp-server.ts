import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** An SMTP server on loopback that keeps what it receives in `messages`, oldest first. */
export async function startLocalSmtpServer() {
  const messages: ParsedMail[] = []
  /** The SMTP status with which a recipient is refused. */
  const refusalStatusByRecipient = new Map<string, number>()
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusalStatusByRecipient.get(address)
      if (!responseCode) return callback()
      callback(Object.assign(new Error(`Cannot deliver to ${address}`), { responseCode }))
    },
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream))
      callback()
    }
  })
  smtpServer.listen(0, '127.0.0.1')
  await once(smtpServer.server, 'listening')
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    refusalStatusByRecipient,
    close: () => new Promise<void>(resolve => smtpServer.close(resolve))
  }
}
