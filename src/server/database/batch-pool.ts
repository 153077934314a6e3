import type { Sequelize } from 'sequelize'
import { createPool } from './connection'
import { queryWithTimeout } from './timeouts'

/**
 * Sends a whole transaction in one round trip. It has its own connections, so that no other query
 * runs with `multipleStatements`.
 */
export class BatchPool {
  private readonly sequelize: Sequelize

  constructor(databaseUrl: string) {
    // `trace` would capture a stack trace for every query.
    this.sequelize = createPool(databaseUrl, { multipleStatements: true, trace: false })
  }

  /** Commits all of `statements` or none. Throws the mysql2 error of the first one that fails. */
  async commitStatements(statements: string[]): Promise<void> {
    const { connectionManager } = this.sequelize
    const connection = await connectionManager.getConnection({ type: 'write' })
    try {
      await queryWithTimeout(connection, ['START TRANSACTION', ...statements, 'COMMIT'].join(';'))
    } catch (error) {
      // MySQL skips the statements after a failed one, which leaves the transaction open.
      await queryWithTimeout(connection, 'ROLLBACK').then(
        () => connectionManager.releaseConnection(connection),
        () => connectionManager.destroyConnection(connection)
      )
      throw error
    }
    connectionManager.releaseConnection(connection)
  }

  close(): Promise<void> {
    return this.sequelize.close()
  }
}
