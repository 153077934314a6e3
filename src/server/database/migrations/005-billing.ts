import { DataTypes } from 'sequelize'
import { USER_ID_COLUMN } from './001-accounts'
import { ensureIndex, ID_TYPE, TABLE_OPTIONS, TIMESTAMP_TYPE, type Migration } from './definitions'

export const billingMigration: Migration = {
  name: '005-billing',
  async up({ context: queryInterface }) {
    await queryInterface.createTable(
      'purchases',
      {
        id: { type: ID_TYPE, primaryKey: true },
        userId: USER_ID_COLUMN,
        store: { type: DataTypes.ENUM('apple', 'google'), allowNull: false },
        isSandbox: { type: DataTypes.BOOLEAN, allowNull: false },
        transactionId: { type: DataTypes.STRING(700), allowNull: false },
        productId: { type: DataTypes.STRING(100), allowNull: false },
        kind: { type: DataTypes.ENUM('yearly', 'lifetime'), allowNull: false },
        expiresAt: { type: TIMESTAMP_TYPE },
        verifiedAt: { type: TIMESTAMP_TYPE, allowNull: false },
        nextCheckAt: { type: TIMESTAMP_TYPE }
      },
      TABLE_OPTIONS
    )
    await ensureIndex(queryInterface, 'purchases', ['store', 'isSandbox', 'transactionId'], {
      unique: true
    })
    await ensureIndex(queryInterface, 'purchases', ['nextCheckAt'])
  }
}
