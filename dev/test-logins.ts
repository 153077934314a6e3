import { AccountStore } from '../src/server/auth/account-store'
import { SingleUseTokenStore } from '../src/server/auth/single-use-token-store'
import { defineUserModel } from '../src/server/auth/user-model'
import type { ServerContext } from '../src/server/context'
import type { PremiumKind } from '../src/shared/protocol/accounts'

export interface TestLogin {
  id: string
  label: string
  description: string
  displayName: string
  email: string
  premium: PremiumKind
}

export const TEST_LOGINS: TestLogin[] = [
  {
    id: 'free',
    label: 'Free host',
    description: 'Rooms of up to 10 people and 5 playlists.',
    displayName: 'Linh',
    email: 'linh@songround.test',
    premium: 'none'
  },
  {
    id: 'premium',
    label: 'Premium host',
    description: 'Any room size, scoring and Move to top.',
    displayName: 'Minh',
    email: 'minh@songround.test',
    premium: 'lifetime'
  }
]

/** Creates the account of `login` if it is missing, and returns the token of a real sign-in link. */
export async function createTestSignInToken(
  { sequelize, clock }: ServerContext,
  { email, displayName, premium }: TestLogin
): Promise<string> {
  await new AccountStore(sequelize, clock).findOrCreateByEmail(email, displayName)
  await defineUserModel(sequelize).update({ premium, premiumUntil: null }, { where: { email } })
  return new SingleUseTokenStore(sequelize, clock).createToken('signInLink', { email })
}
