import { escape } from 'es-toolkit'
import { createInstance } from 'i18next'
import { email as english } from '../../shared/i18n/en/email'
import type { Language } from '../../shared/i18n/languages'
import { email as vietnamese } from '../../shared/i18n/vi/email'
import { MINUTE_MS, SIGN_IN_TOKEN_LIFETIME_MS } from '../../shared/limits'
import { colors, fontSizes, radii } from '../../shared/theme'
import type { MailMessage } from './mailer'

const i18n = createInstance()
await i18n.init({
  resources: { en: { translation: english }, vi: { translation: vietnamese } },
  interpolation: { escapeValue: false }
})

/** Anyone can request this email for any address, so it holds no text that the requester chose. */
export function createSignInEmail(to: string, signInUrl: string, language: Language): MailMessage {
  const getText = (key: keyof typeof english): string =>
    i18n.t(key, { lng: language, email: to, minutes: SIGN_IN_TOKEN_LIFETIME_MS / MINUTE_MS })
  const getHtml = (key: keyof typeof english): string => escape(getText(key))
  const noteStyle = `color:${colors.textSecondary};font-size:${fontSizes.small}px`
  const buttonStyle = `display:inline-block;padding:15px 32px;border-radius:${radii.md}px;background:${colors.accent};color:${colors.onAccent};font-weight:800;text-decoration:none`

  return {
    to,
    subject: getText('subject'),
    text: [getText('instruction'), signInUrl, getText('expiry'), getText('unrequested')].join(
      '\n\n'
    ),
    html: `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${getHtml('subject')}</title>
  </head>
  <body style="margin:0;padding:20px;background:${colors.background}">
    <div style="max-width:440px;margin:auto;padding:28px;border-radius:${radii.lg}px;background:${colors.panel};color:${colors.text};font:${fontSizes.body}px/1.5 system-ui,sans-serif;overflow-wrap:anywhere">
      <h1 style="margin:0;font-size:${fontSizes.title}px;line-height:1.2">${getHtml('subject')}</h1>
      <p>${getHtml('instruction')}</p>
      <p><a href="${escape(signInUrl)}" style="${buttonStyle}">${getHtml('button')}</a></p>
      <p style="${noteStyle}">${getHtml('expiry')} ${getHtml('unrequested')}</p>
      <p style="${noteStyle};margin-bottom:0"><a href="${escape(signInUrl)}" style="${noteStyle}">${escape(signInUrl)}</a></p>
    </div>
  </body>
</html>`
  }
}
