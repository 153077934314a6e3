import { DataTypes, QueryTypes, type Model, type ModelStatic, type Sequelize } from 'sequelize'
import type { User } from '../../shared/protocol/accounts'
import type { Clock } from '../clock'
import type { Identity } from './identity-token'
import { convertUser, defineUserModel } from './user-model'

type IdentityKey = Pick<Identity, 'provider' | 'subject'>

interface IdentityRow extends IdentityKey {
  userId: string
  /** Apple's token, kept only to revoke it when the account is deleted. */
  refreshToken?: string | null
}

const LIST_ABANDONED_GUESTS_SQL = `
  SELECT id FROM users
  WHERE isAnonymous = TRUE AND createdAt <= $createdBefore
    AND NOT EXISTS (SELECT 1 FROM sessions WHERE sessions.userId = users.id)
  LIMIT 1000`

export class AccountStore {
  private readonly users: ReturnType<typeof defineUserModel>
  private readonly identities: ModelStatic<Model<IdentityRow> & IdentityRow>

  constructor(
    private readonly sequelize: Sequelize,
    private readonly clock: Clock
  ) {
    this.users = defineUserModel(sequelize)
    this.identities = sequelize.define('identity', {
      provider: { type: DataTypes.STRING, primaryKey: true },
      subject: { type: DataTypes.STRING, primaryKey: true },
      userId: DataTypes.STRING,
      refreshToken: DataTypes.TEXT
    })
  }

  /** `displayName` applies only to a new account. A null `verifiedEmail` matches no account. */
  async findOrCreateByEmail(verifiedEmail: string | null, displayName: string): Promise<User> {
    const time = this.clock.getTime()
    const defaults = { displayName, createdAt: new Date(time) }
    if (!verifiedEmail) return convertUser(await this.users.create(defaults), time)
    const [row] = await this.users.findCreateFind({ where: { email: verifiedEmail }, defaults })
    return convertUser(row, time)
  }

  /** A known identity keeps its account; a new one joins the account of its verified address. */
  async findOrCreateByIdentity(identity: Identity, displayName: string): Promise<User> {
    const { provider, subject } = identity
    const { userId } =
      (await this.identities.findOne({ where: { provider, subject } })) ??
      (await this.linkIdentity(identity, displayName))
    const row = await this.users.findByPk(userId, { rejectOnEmpty: true })
    return convertUser(row, this.clock.getTime())
  }

  async saveRefreshToken({ provider, subject }: IdentityKey, refreshToken: string): Promise<void> {
    await this.identities.update({ refreshToken }, { where: { provider, subject } })
  }

  async listRefreshTokens(userId: string): Promise<string[]> {
    const rows = await this.identities.findAll({ where: { userId } })
    return rows.flatMap(row => row.refreshToken ?? [])
  }

  async findEmail(userId: string): Promise<string | null> {
    return (await this.users.findByPk(userId))?.email ?? null
  }

  async renameUser(userId: string, displayName: string): Promise<void> {
    await this.users.update({ displayName }, { where: { id: userId } })
  }

  /** Foreign keys also delete the user's sessions, identities, playlists and purchases. */
  async deleteUser(userId: string): Promise<void> {
    await this.users.destroy({ where: { id: userId } })
  }

  /** Returns one batch of the guests that have no session. */
  async listAbandonedGuestIds(createdBefore: Date): Promise<string[]> {
    const rows = await this.sequelize.query<{ id: string }>(LIST_ABANDONED_GUESTS_SQL, {
      bind: { createdBefore },
      type: QueryTypes.SELECT
    })
    return rows.map(row => row.id)
  }

  private async linkIdentity(identity: Identity, displayName: string): Promise<IdentityRow> {
    const { provider, subject, verifiedEmail } = identity
    const user = await this.findOrCreateByEmail(verifiedEmail, displayName)
    const [row, isCreated] = await this.identities.findCreateFind({
      where: { provider, subject },
      defaults: { provider, subject, userId: user.id }
    })
    // A concurrent sign-in linked the identity first, so nothing refers to the new account.
    if (!isCreated && !verifiedEmail) await this.deleteUser(user.id)
    return row
  }
}
