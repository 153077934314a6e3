export function createJoinUrl(publicUrl: string, roomCode: string): string {
  return `${publicUrl}/join/${roomCode}`
}

export function createPairUrl(publicUrl: string, pairCode: string): string {
  return `${publicUrl}/pair/${pairCode}`
}

export function createSignInUrl(publicUrl: string, signInToken: string): string {
  return `${publicUrl}/sign-in/${signInToken}`
}
