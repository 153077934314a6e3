import { DataTypes } from 'sequelize'
import {
  ensureIndex,
  ID_TYPE,
  TABLE_OPTIONS,
  TIMESTAMP_TYPE,
  TOKEN_HASH_TYPE,
  type Migration
} from './definitions'

/** A reference to a user, whose deletion deletes the row. */
export const USER_ID_COLUMN = {
  type: ID_TYPE,
  allowNull: false,
  references: { model: 'users', key: 'id' },
  onDelete: 'CASCADE'
}

export const accountsMigration: Migration = {
  name: '001-accounts',
  async up({ context: queryInterface }) {
    await queryInterface.createTable(
      'users',
      {
        id: { type: ID_TYPE, primaryKey: true },
        displayName: { type: DataTypes.STRING(24), allowNull: false },
        email: { type: DataTypes.STRING(254), unique: true },
        isAnonymous: { type: DataTypes.BOOLEAN, allowNull: false },
        premium: { type: DataTypes.ENUM('none', 'yearly', 'lifetime'), allowNull: false },
        premiumUntil: { type: TIMESTAMP_TYPE },
        createdAt: { type: TIMESTAMP_TYPE, allowNull: false }
      },
      TABLE_OPTIONS
    )
    await ensureIndex(queryInterface, 'users', ['premiumUntil'])
    await ensureIndex(queryInterface, 'users', ['isAnonymous', 'createdAt'])

    await queryInterface.createTable(
      'sessions',
      {
        tokenHash: { type: TOKEN_HASH_TYPE, primaryKey: true },
        userId: USER_ID_COLUMN,
        lastUsedAt: { type: TIMESTAMP_TYPE, allowNull: false }
      },
      TABLE_OPTIONS
    )
    await ensureIndex(queryInterface, 'sessions', ['lastUsedAt'])

    await queryInterface.createTable(
      'single_use_tokens',
      {
        tokenHash: { type: TOKEN_HASH_TYPE, primaryKey: true },
        purpose: { type: DataTypes.STRING(20), allowNull: false },
        payloadJson: { type: DataTypes.TEXT, allowNull: false },
        expiresAt: { type: TIMESTAMP_TYPE, allowNull: false }
      },
      TABLE_OPTIONS
    )
    await ensureIndex(queryInterface, 'single_use_tokens', ['expiresAt'])

    await queryInterface.createTable(
      'identities',
      {
        provider: { type: DataTypes.ENUM('apple', 'google'), primaryKey: true },
        subject: { type: DataTypes.STRING(255), primaryKey: true },
        userId: USER_ID_COLUMN,
        refreshToken: { type: DataTypes.TEXT }
      },
      TABLE_OPTIONS
    )
  }
}
