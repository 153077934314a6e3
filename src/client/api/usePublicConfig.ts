import { systemRoutes, type PublicConfig } from '../../shared/protocol/system'
import { useApiQuery } from './useApiQuery'

/** Null until the server has answered. */
export function usePublicConfig(): PublicConfig | null {
  return useApiQuery(systemRoutes.getConfig, {}, { staleTime: Infinity }).data ?? null
}
