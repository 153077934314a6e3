import { DataTypes, type IndexesOptions, type QueryInterface } from 'sequelize'
import type { RunnableMigration } from 'umzug'

/** MySQL commits each DDL statement, so `up` must be safe to repeat after an interruption. */
export type Migration = RunnableMigration<QueryInterface>

/** Binary collation: ids, codes, token hashes and email addresses compare exactly. */
export const TABLE_OPTIONS = { charset: 'utf8mb4', collate: 'utf8mb4_bin' }

export const ID_TYPE = DataTypes.STRING(36)
export const TOKEN_HASH_TYPE = DataTypes.STRING(64)
export const TIMESTAMP_TYPE = DataTypes.DATE(3)

/** Adds an index unless it exists. MySQL has no `CREATE INDEX IF NOT EXISTS`. */
export async function ensureIndex(
  queryInterface: QueryInterface,
  tableName: string,
  fields: NonNullable<IndexesOptions['fields']>,
  options?: { unique: boolean }
): Promise<void> {
  await queryInterface.addIndex(tableName, { fields, ...options }).catch(error => {
    if (error.original?.code !== 'ER_DUP_KEYNAME') throw error
  })
}
