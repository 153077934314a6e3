import { DataTypes, type Model, type ModelStatic, type Sequelize } from 'sequelize'
import type { PremiumKind, User } from '../../shared/protocol/accounts'

export interface UserRow {
  id: string
  displayName: string
  /** Always a verified address. */
  email: string | null
  isAnonymous: boolean
  premium: PremiumKind
  premiumUntil: Date | null
  createdAt: Date
}

export type UserTier = Pick<UserRow, 'premium' | 'premiumUntil'>

export function defineUserModel(
  sequelize: Sequelize
): ModelStatic<Model<UserRow, Partial<UserRow>> & UserRow> {
  return sequelize.define('user', {
    id: { type: DataTypes.STRING, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    displayName: DataTypes.STRING,
    email: DataTypes.STRING,
    isAnonymous: { type: DataTypes.BOOLEAN, defaultValue: false },
    premium: { type: DataTypes.STRING, defaultValue: 'none' },
    premiumUntil: DataTypes.DATE(3),
    createdAt: DataTypes.DATE(3)
  })
}

/** Returns the transmitted form of `row`, with the tier in effect at `time`. */
export function convertUser(row: UserRow, time: number): User {
  const premiumUntil = row.premiumUntil?.getTime() ?? null
  const hasLapsed = premiumUntil !== null && premiumUntil <= time
  return {
    id: row.id,
    displayName: row.displayName,
    isAnonymous: Boolean(row.isAnonymous),
    premium: hasLapsed ? 'none' : row.premium,
    premiumUntil: hasLapsed ? null : premiumUntil,
    createdAt: row.createdAt.getTime()
  }
}
