import { expect } from 'vitest'
import type { ErrorCode } from '../../../src/shared/protocol/errors'

export function expectRefusal(request: Promise<unknown>, code: ErrorCode, params?: object) {
  return expect(request).rejects.toMatchObject({
    protocolError: { code, ...(params && { params }) }
  })
}
