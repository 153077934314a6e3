import { PAIR_CODE_LENGTH, ROOM_CODE_LENGTH } from './limits'

function findLinkCode(text: string, pathSegment: string, codeLength: number): string | null {
  const pattern = new RegExp(`/${pathSegment}/([a-z0-9]{${codeLength}})(?![\\w-])`, 'i')
  return pattern.exec(text)?.[1]?.toUpperCase() ?? null
}

/** Returns the room code of an invite link anywhere in `text`, such as in a pasted message. */
export function findJoinLinkCode(text: string): string | null {
  return findLinkCode(text, 'join', ROOM_CODE_LENGTH)
}

/** Returns the pair code of a TV's link anywhere in `text`. */
export function findPairLinkCode(text: string): string | null {
  return findLinkCode(text, 'pair', PAIR_CODE_LENGTH)
}

export function createJoinUrl(publicUrl: string, roomCode: string): string {
  return `${publicUrl}/join/${roomCode}`
}

export function createPairUrl(publicUrl: string, pairCode: string): string {
  return `${publicUrl}/pair/${pairCode}`
}

export function createSignInUrl(publicUrl: string, signInToken: string): string {
  return `${publicUrl}/sign-in/${signInToken}`
}
