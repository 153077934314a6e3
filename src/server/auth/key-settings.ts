import { createPrivateKey } from 'node:crypto'
import { readFileSync } from 'node:fs'
import * as z from 'zod'

/** A setting that names a file; its parsed value is the result of `parseContent`. */
export function createFileSchema<Content>(
  contentDescription: string,
  parseContent: (content: Buffer) => Content
): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path))
    } catch {
      context.addIssue(`must name a readable file that holds ${contentDescription}`)
      return z.NEVER
    }
  })
}

/** Parses to the key in PKCS #8 PEM form. */
export const privateKeyFileSchema = createFileSchema('a .p8 private key', content =>
  createPrivateKey(content).export({ type: 'pkcs8', format: 'pem' }).toString()
)

/** A refinement: once any of `names` is set, all of them and `prerequisiteNames` are required. */
export function requireSettings(
  names: string[],
  prerequisiteNames: string[] = []
): (config: Record<string, unknown>, context: z.RefinementCtx) => void {
  return (config, context) => {
    if (names.every(name => config[name] === undefined)) return
    for (const name of [...names, ...prerequisiteNames]) {
      if (config[name] === undefined) context.addIssue({ code: 'custom', path: [name] })
    }
  }
}
