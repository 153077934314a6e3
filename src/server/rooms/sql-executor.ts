import {
  QueryTypes,
  type QueryOptions,
  type Sequelize,
  type Transaction,
  type WhereOptions
} from 'sequelize'

type Replacements = Record<string, unknown>

/** Runs statements on plain rows, without model instances, in `transaction` if one is given. */
export class SqlExecutor {
  constructor(
    private readonly sequelize: Sequelize,
    private readonly transaction?: Transaction
  ) {}

  selectRows<Row extends object>(sql: string, replacements: Replacements): Promise<Row[]> {
    const { transaction } = this
    return this.sequelize.query<Row>(sql, { replacements, transaction, type: QueryTypes.SELECT })
  }

  async insertRow(tableName: string, row: object): Promise<void> {
    const { transaction } = this
    await this.sequelize.getQueryInterface().bulkInsert(tableName, [row], { transaction })
  }

  async runStatement(sql: string, replacements?: Replacements): Promise<void> {
    await this.sequelize.query(sql, { replacements, transaction: this.transaction })
  }

  /**
   * Returns the number of rows whose values changed. `where` holds no list: Sequelize would
   * prepare a statement for each distinct list, up to MySQL's `max_prepared_stmt_count`.
   */
  async updateRows(
    tableName: string,
    values: object,
    where: Record<string, string | number | null>
  ): Promise<number> {
    const options: QueryOptions = { transaction: this.transaction, type: QueryTypes.BULKUPDATE }
    return Number(
      await this.sequelize.getQueryInterface().bulkUpdate(tableName, values, where, options)
    )
  }

  async deleteRows(tableName: string, where: WhereOptions): Promise<void> {
    const { transaction } = this
    await this.sequelize.getQueryInterface().bulkDelete(tableName, where, { transaction })
  }
}
