import * as z from 'zod'
import { createRefusal } from '../../../shared/protocol/errors'

const searchCursorSchema = z.object({
  tierIndex: z.int().min(0),
  rangeTerm: z.string().optional(),
  phrase: z.string(),
  rowId: z.int().min(0)
})

/** The key of a page's last result. Unlike an offset, it stays valid while an import adds videos. */
export type SearchCursor = z.infer<typeof searchCursorSchema>

export function encodeCursor(cursor: SearchCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url')
}

export function decodeCursor(text: string): SearchCursor {
  try {
    return searchCursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()))
  } catch {
    throw createRefusal('invalidRequest', { field: 'cursor' })
  }
}
