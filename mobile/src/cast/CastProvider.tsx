import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode
} from 'react'
import { usePublicConfig } from '../../../src/client/api/usePublicConfig'
import { CastController } from '../../../src/client/cast/cast-controller'
import { useClient } from '../../../src/client/useClient'
import { useServices } from '../platform/useServices'
import { GoogleCastSender } from './google-cast-sender'

const CastControllerContext = createContext<CastController | null>(null)

/** Follows Cast sessions on every screen, because they outlive the Screens sheet and the room. */
export function CastProvider({ children }: { children: ReactNode }): ReactElement {
  const client = useClient()
  const { castAppId } = useServices()
  // The SDK launches the receiver that the app was built with, which must be this server's.
  const isConfigured = usePublicConfig()?.castAppId === castAppId
  const controller = useMemo(
    () => (isConfigured ? new CastController(client, new GoogleCastSender()) : null),
    [client, isConfigured]
  )
  useEffect(() => controller?.startListening(), [controller])
  return <CastControllerContext value={controller}>{children}</CastControllerContext>
}

/** Null where casting is not configured. */
export function useCastController(): CastController | null {
  return useContext(CastControllerContext)
}
