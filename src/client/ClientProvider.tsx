import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { I18nextProvider } from 'react-i18next'
import { createClient, type Client } from './create-client'
import type { ClientPlatform } from './platform'
import { ClientContext } from './useClient'

interface ClientProviderProps {
  /** Must keep its identity; a new one creates a new client. */
  platform: ClientPlatform
  /** Rendered until the stored session and language are restored. */
  fallback?: ReactNode
  children: ReactNode
}

export function ClientProvider({ platform, fallback, children }: ClientProviderProps): ReactNode {
  const [client, setClient] = useState<Client | null>(null)

  useEffect(() => {
    let isMounted = true
    const clientPromise = createClient(platform)
    void clientPromise.then(createdClient => isMounted && setClient(createdClient))
    return () => {
      isMounted = false
      void clientPromise.then(createdClient => createdClient.close())
    }
  }, [platform])

  if (!client) return fallback
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queryClient}>
        <I18nextProvider i18n={client.languages.i18n}>{children}</I18nextProvider>
      </QueryClientProvider>
    </ClientContext>
  )
}
