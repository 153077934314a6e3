import type * as z from 'zod/mini'

/** One REST route, as both the server and the API client read it. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  /** A `:name` segment carries the `input` field of that name. */
  path: string
  /** `session` accepts guests and signed-in users; `account` accepts signed-in users only. */
  access: 'public' | 'session' | 'account'
  /** Path parameters, merged with the query string (`get`) or the JSON body (other methods). */
  input: z.ZodMiniType<object, object>
  output: z.ZodMiniType<object>
}

export type RouteTable = Record<string, Route>
