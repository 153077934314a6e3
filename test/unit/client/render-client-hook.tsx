import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { renderHook } from '@testing-library/react'
import { I18nextProvider } from 'react-i18next'
import { onTestFinished, vi } from 'vitest'
import { LanguageManager } from '../../../src/client/i18n/language-manager'
import { SessionManager } from '../../../src/client/session/session-manager'
import { ClientContext } from '../../../src/client/useClient'
import { en } from '../../../src/shared/i18n/en'

export const FREE_USER = { id: 'user-1', displayName: 'Chi', isAnonymous: false, premium: 'none' }

/** Renders `useHook` as `FREE_USER`. `sendRequest` answers every API request, so a test controls its timing. */
export async function renderClientHook(useHook, sendRequest) {
  const platform = {
    preferenceStorage: { getItem: () => null, setItem: vi.fn() },
    preloadedLanguage: 'en',
    loadStrings: async () => en,
    getLanguageTags: () => ['en'],
    showToast: vi.fn(),
    announceMessage: vi.fn()
  }
  const client = {
    platform,
    sessions: Object.assign(new SessionManager(platform), { sendRequest }),
    languages: new LanguageManager(platform),
    queryClient: new QueryClient({ defaultOptions: { queries: { retry: false } } }),
    showError: vi.fn()
  }
  client.sessions.store.updateState({ session: { token: 'token', user: FREE_USER } })
  await client.languages.restoreLanguage()

  const { result, unmount } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <ClientContext value={client}>
        <QueryClientProvider client={client.queryClient}>
          <I18nextProvider i18n={client.languages.i18n}>{children}</I18nextProvider>
        </QueryClientProvider>
      </ClientContext>
    )
  })
  onTestFinished(unmount)
  return { result, client }
}
