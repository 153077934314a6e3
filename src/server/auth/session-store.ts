import { DataTypes, Op, QueryTypes, type Model, type Sequelize } from 'sequelize'
import { DAY_MS } from '../../shared/limits'
import type { Session, User } from '../../shared/protocol/accounts'
import type { Clock } from '../clock'
import { generateToken, hashToken } from '../tokens'
import { convertUser, defineUserModel, type UserRow, type UserTier } from './user-model'

/** Long enough that a person who sings once a year stays signed in. */
export const SESSION_IDLE_TIMEOUT_MS = 730 * DAY_MS
const LAST_USE_RESOLUTION_MS = DAY_MS

interface SessionRow {
  tokenHash: string
  userId: string
  lastUsedAt: Date
}

export interface AuthenticatedSession {
  /** Identifies the session in rate limits and socket rooms. */
  tokenHash: string
  user: User
}

export interface SessionStore {
  /** Returns null for an unknown, expired or revoked token. One query, and one write a day. */
  findSession(token: string): Promise<AuthenticatedSession | null>
  /** Returns the user with the tier in effect now. */
  findUser(userId: string): Promise<User | null>
  createSession(user: User): Promise<Session>
  /** Creates a user without an email address, and that user's first session. */
  createUserSession(
    fields: Pick<UserRow, 'displayName' | 'isAnonymous'> & Partial<UserTier>
  ): Promise<Session>
  listTokenHashes(userId: string): Promise<string[]>
  deleteSession(tokenHash: string): Promise<void>
  deleteExpiredSessions(): Promise<void>
}

const FIND_SESSION_SQL = `
  SELECT users.*, sessions.lastUsedAt
  FROM sessions JOIN users ON users.id = sessions.userId
  WHERE sessions.tokenHash = :tokenHash`

export function createSessionStore(sequelize: Sequelize, clock: Clock): SessionStore {
  const users = defineUserModel(sequelize)
  const sessions = sequelize.define<Model<SessionRow> & SessionRow>('session', {
    tokenHash: { type: DataTypes.STRING, primaryKey: true },
    userId: DataTypes.STRING,
    lastUsedAt: DataTypes.DATE(3)
  })

  async function createSession(user: User): Promise<Session> {
    const token = generateToken()
    const lastUsedAt = new Date(clock.getTime())
    await sessions.create({ tokenHash: hashToken(token), userId: user.id, lastUsedAt })
    return { token, user }
  }

  return {
    createSession,

    async findSession(token) {
      const tokenHash = hashToken(token)
      const row = await sequelize.query<UserRow & Pick<SessionRow, 'lastUsedAt'>>(
        FIND_SESSION_SQL,
        { replacements: { tokenHash }, type: QueryTypes.SELECT, plain: true }
      )
      if (!row) return null
      const time = clock.getTime()
      const idleMs = time - row.lastUsedAt.getTime()
      if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null
      if (idleMs >= LAST_USE_RESOLUTION_MS) {
        await sessions.update({ lastUsedAt: new Date(time) }, { where: { tokenHash } })
      }
      return { tokenHash, user: convertUser(row, time) }
    },

    async findUser(userId) {
      const row = await users.findByPk(userId, { raw: true })
      return row && convertUser(row, clock.getTime())
    },

    async createUserSession(fields) {
      const time = clock.getTime()
      const row = await users.create({ ...fields, createdAt: new Date(time) })
      return createSession(convertUser(row, time))
    },

    async listTokenHashes(userId) {
      const rows = await sessions.findAll({ where: { userId }, raw: true })
      return rows.map(row => row.tokenHash)
    },

    async deleteSession(tokenHash) {
      await sessions.destroy({ where: { tokenHash } })
    },

    async deleteExpiredSessions() {
      const cutoffDate = new Date(clock.getTime() - SESSION_IDLE_TIMEOUT_MS)
      await sessions.destroy({ where: { lastUsedAt: { [Op.lte]: cutoffDate } } })
    }
  }
}
