import { normalizeCode } from '../../shared/codes'
import { PAIR_CODE_LENGTH, ROOM_CODE_LENGTH } from '../../shared/limits'
import { findJoinLinkCode, findPairLinkCode } from '../../shared/links'

export interface ParsedCode {
  kind: 'room' | 'pair'
  code: string
}

/** Every Songround QR code is a link, so any other scanned text returns null. */
export function parseScannedText(text: string): ParsedCode | null {
  const roomCode = findJoinLinkCode(text)
  if (roomCode) return { kind: 'room', code: roomCode }
  const pairCode = findPairLinkCode(text)
  return pairCode ? { kind: 'pair', code: pairCode } : null
}

/** Accepts a code as typed, or pasted text that holds a link. */
export function parseTypedCode(text: string): ParsedCode | null {
  const code = normalizeCode(text)
  if (code.length === ROOM_CODE_LENGTH) return { kind: 'room', code }
  if (code.length === PAIR_CODE_LENGTH && /^[A-Z\d]+$/.test(code)) return { kind: 'pair', code }
  return parseScannedText(text)
}
