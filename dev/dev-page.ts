import { escape } from 'es-toolkit'
import { DEV_PAGE_STYLES } from './dev-page-styles'
import type { InboxMessage } from './mail-inbox'
import { TEST_LOGINS, type TestLogin } from './test-logins'

export function createAppSignInUrl(signInToken: string): string {
  return `songround://sign-in/${signInToken}`
}

function renderLogin({ id, label, description, displayName }: TestLogin): string {
  return `
    <li class="card">
      <h3>${label}</h3>
      <p>${description}</p>
      <div class="actions">
        <a class="button primary" href="/dev/logins/${id}">Sign in as ${displayName}</a>
        <a class="button" href="/dev/logins/${id}?client=app">Open in the app</a>
      </div>
    </li>`
}

function renderMessage({ to, subject, signInUrl, signInToken }: InboxMessage): string {
  return `
    <li class="card">
      <h3>${escape(subject)}</h3>
      <p>To ${escape(to)}</p>
      <div class="actions">
        <a class="button" href="${escape(signInUrl)}">Open sign-in link</a>
        <a class="button" href="${escape(createAppSignInUrl(signInToken))}">Open in the app</a>
      </div>
    </li>`
}

const EMPTY_INBOX_HTML = `
  <li class="card">
    <h3>No mail yet</h3>
    <p>Sign-in emails arrive here instead of being sent.</p>
    <div class="actions"><a class="button" href="/sign-in">Ask for a sign-in link</a></div>
  </li>`

export function renderDevPage(messages: InboxMessage[]): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Songround development</title>
    <link rel="icon" href="/dev/assets/mark.svg">
    <style>${DEV_PAGE_STYLES}</style>
  </head>
  <body>
    <main>
      <header>
        <img src="/dev/assets/mark.svg" alt="" width="64" height="64">
        <h1>Songround development</h1>
        <p>Sign in as a host, create a room, then open the TV in a second window and pair it.</p>
        <nav class="actions">
          <a class="button" href="/tv" target="_blank">Open the TV</a>
          <a class="button" href="/">Open the web client</a>
        </nav>
      </header>
      <h2>Test logins</h2>
      <ul>${TEST_LOGINS.map(renderLogin).join('')}</ul>
      <div class="heading">
        <h2>Mail inbox</h2>
        <a class="button" href="/dev">Refresh</a>
      </div>
      <ul>${messages.map(renderMessage).join('') || EMPTY_INBOX_HTML}</ul>
    </main>
  </body>
</html>`
}
