import { createContext, useContext } from 'react'
import type { Billing } from '../../../src/client/premium/billing'

/** The services that only the phone app has. The entry point hands them to `App`. */
export interface Services {
  billing: Billing
  /** The id of the Cast receiver that the native projects were built with; otherwise empty. */
  castAppId: string
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext ancestor')
  return services
}
