import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import type * as z from 'zod/mini'
import type { Route } from '../../shared/protocol/route'
import { parseInput } from '../../shared/protocol/validation'
import { useClient } from '../useClient'

interface ApiMutationOptions<Output> {
  /** Routes whose cached responses the mutation makes stale. */
  invalidatedRoutes?: Route[]
  onSuccess?: (output: Output) => unknown
  onError?: (error: Error) => unknown
}

/** Invalid input fails with the refusal that the server would send, without a request. */
export function useApiMutation<Definition extends Route>(
  route: Definition,
  {
    invalidatedRoutes = [],
    onSuccess,
    onError
  }: ApiMutationOptions<z.output<Definition['output']>> = {}
): UseMutationResult<z.output<Definition['output']>, Error, z.input<Definition['input']>> {
  const { sessions, queryClient } = useClient()
  return useMutation({
    mutationFn: async (input: z.input<Definition['input']>) => {
      parseInput(route.input, input)
      return sessions.sendRequest(route, input)
    },
    onSuccess: async output => {
      await onSuccess?.(output)
      await Promise.all(
        invalidatedRoutes.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] }))
      )
    },
    onError
  })
}
