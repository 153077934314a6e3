import * as z from 'zod/mini'
import { createRefusal, protocolErrorSchema, RefusalError } from '../../shared/protocol/errors'
import type { Route } from '../../shared/protocol/route'

const REQUEST_TIMEOUT_MS = 20_000

const refusalBodySchema = z.object({ error: protocolErrorSchema })

export interface ApiCredentials {
  serverUrl: string
  token?: string
}

function formatRequest(route: Route, input: object): { path: string; body?: string } {
  const fields: Record<string, unknown> = { ...input }
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields[name])
    delete fields[name]
    return encodeURIComponent(value)
  })
  if (route.method !== 'get') return { path, body: JSON.stringify(fields) }

  const query = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&')
  return { path: query ? `${path}?${query}` : path }
}

/** Uses a timer instead of `AbortController`, which older TV browsers lack. */
function fetchJson(url: string, options: RequestInit): Promise<{ isOk: boolean; body: unknown }> {
  return new Promise((resolve, reject) => {
    const rejectAsOffline = (): void => reject(createRefusal('offline'))
    const timer = setTimeout(rejectAsOffline, REQUEST_TIMEOUT_MS)
    fetch(url, options)
      .then(
        async response =>
          resolve({ isOk: response.ok, body: await response.json().catch(() => null) }),
        rejectAsOffline
      )
      .then(() => clearTimeout(timer))
  })
}

/** Returns the validated response. Every failure, a network fault included, is a `RefusalError`. */
export async function sendApiRequest<Definition extends Route>(
  { serverUrl, token }: ApiCredentials,
  route: Definition,
  input: z.input<Definition['input']>
): Promise<z.output<Definition['output']>> {
  const { path, body } = formatRequest(route, input)
  const headers: Record<string, string> = { 'Content-Type': 'application/json' }
  if (token) headers.Authorization = `Bearer ${token}`
  const response = await fetchJson(serverUrl + path, {
    method: route.method.toUpperCase(),
    headers,
    body
  })

  if (!response.isOk) {
    const refusal = z.safeParse(refusalBodySchema, response.body)
    throw refusal.success
      ? new RefusalError(refusal.data.error)
      : createRefusal('serviceUnavailable')
  }
  const output = z.safeParse<Definition['output']>(route.output, response.body)
  if (!output.success) throw createRefusal('internalError')
  return output.data
}
