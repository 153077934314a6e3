import { resolve } from 'node:path'

/** Receives the `web`, `display` and `server` builds. Tests and benchmarks read them from here. */
export const BUILD_DIRECTORY = resolve(import.meta.dirname, process.env.BUILD_DIRECTORY ?? 'dist')
