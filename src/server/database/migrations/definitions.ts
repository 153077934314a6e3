import { DataTypes, type QueryInterface } from 'sequelize'
import type { RunnableMigration } from 'umzug'

export type Migration = RunnableMigration<QueryInterface>

/** Binary collation: ids, codes, token hashes and email addresses compare exactly. */
export const TABLE_OPTIONS = { charset: 'utf8mb4', collate: 'utf8mb4_bin' }

export const ID_TYPE = DataTypes.STRING(36)
export const TOKEN_HASH_TYPE = DataTypes.STRING(64)
export const TIMESTAMP_TYPE = DataTypes.DATE(3)
