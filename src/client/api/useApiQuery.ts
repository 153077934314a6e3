import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type * as z from 'zod/mini'
import type { Route } from '../../shared/protocol/route'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'

/** Cached by `[route.path, input, userId]`. A route that needs a session is disabled without one. */
export function useApiQuery<Definition extends Route>(
  route: Definition,
  input: z.input<Definition['input']>,
  { enabled = true, staleTime = 0 } = {}
): UseQueryResult<z.output<Definition['output']>> {
  const { sessions } = useClient()
  const user = useUser()
  const isPublic = route.access === 'public'
  return useQuery({
    queryKey: [route.path, input, isPublic ? null : user?.id],
    queryFn: () => sessions.sendRequest(route, input),
    enabled: enabled && (isPublic || user !== null),
    staleTime
  })
}
