import { useLocation, useSearchParams } from 'wouter'
import { accountRoutes } from '../../shared/protocol/accounts'

interface PageLink {
  href: string
  openPage: () => void
}

/** A link to `path` that leads back to the current page afterwards. */
export function useLinkWithReturnPath(path: string): PageLink {
  const [returnPath, navigate] = useLocation()
  const href = `${path}?${new URLSearchParams({ returnPath })}`
  return { href, openPage: () => navigate(href) }
}

/** The page that opened the current one. A missing or invalid value gives `defaultPath`. */
export function useReturnPath(defaultPath = '/'): string {
  const [searchParams] = useSearchParams()
  const schema = accountRoutes.sendSignInLink.input.shape.returnPath
  return schema.safeParse(searchParams.get('returnPath')).data || defaultPath
}
