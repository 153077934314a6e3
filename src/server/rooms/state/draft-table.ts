import { isEqual } from 'es-toolkit'

/** A copy-on-write view of committed rows: reads see the writes, and `committedRows` never does. */
export class DraftTable<Row> {
  private readonly changedRows = new Map<string, Row>()
  private readonly deletedRows = new Map<string, Row>()

  constructor(
    private readonly committedRows: ReadonlyMap<string, Row>,
    private readonly getKey: (row: Row) => string
  ) {}

  get(key: string): Row | undefined {
    if (this.deletedRows.has(key)) return undefined
    return this.changedRows.get(key) ?? this.committedRows.get(key)
  }

  /** Inserts or replaces `row`. A row that equals the committed row is not a change. */
  putRow(row: Row): void {
    const key = this.getKey(row)
    this.deletedRows.delete(key)
    if (isEqual(row, this.committedRows.get(key))) this.changedRows.delete(key)
    else this.changedRows.set(key, row)
  }

  deleteRow(row: Row): void {
    this.changedRows.delete(this.getKey(row))
    this.deletedRows.set(this.getKey(row), row)
  }

  /** Scans the whole table. */
  listRows(): Row[] {
    const keys = new Set([...this.committedRows.keys(), ...this.changedRows.keys()])
    return [...keys].flatMap(key => this.get(key) ?? [])
  }

  listChangedRows(): Row[] {
    return [...this.changedRows.values()]
  }

  listDeletedRows(): Row[] {
    return [...this.deletedRows.values()]
  }
}
