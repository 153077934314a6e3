import type { AuthContext } from './auth-context'

/** Deletes the user row last, so that the user can repeat a deletion that failed part-way. */
export async function deleteAccount(context: AuthContext, userId: string): Promise<void> {
  const { accounts, identityVerifier, logger, playlists, rooms, sessions } = context
  for (const refreshToken of await accounts.listRefreshTokens(userId)) {
    await identityVerifier.appleTokenClient
      ?.revokeRefreshToken(refreshToken)
      .catch(error => logger.warn({ error }, 'Apple token revocation failed'))
  }
  await rooms.eraseUser(userId)
  await playlists.follows.unfollowAllPlaylists(userId)
  const tokenHashes = await sessions.listTokenHashes(userId)
  await accounts.deleteUser(userId)
  rooms.disconnectSessions(tokenHashes)
}
