import type { Mailer, MailMessage } from '../src/server/auth/mailer'

const MAX_MESSAGE_COUNT = 200

export interface InboxMessage extends MailMessage {
  signInUrl: string
  signInToken: string
}

/** A `Mailer` that keeps the latest messages in memory instead of sending them. */
export class MailInbox implements Mailer {
  private messages: InboxMessage[] = []

  async sendMail(message: MailMessage): Promise<void> {
    const [signInUrl = '', signInToken = ''] = message.text.match(/http\S+\/sign-in\/(\S+)/) ?? []
    const inboxMessage = { ...message, signInUrl, signInToken }
    this.messages = [inboxMessage, ...this.messages].slice(0, MAX_MESSAGE_COUNT)
  }

  /** Returns the messages to `recipient`, or all of them, newest first. */
  listMessages(recipient?: string): InboxMessage[] {
    return this.messages.filter(message => !recipient || message.to === recipient)
  }
}
