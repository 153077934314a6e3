import { DataTypes, type Model, type ModelStatic, type Sequelize } from 'sequelize'
import { DAY_MS } from '../../../shared/limits'
import type { Clock } from '../../clock'
import type { Source } from './source'

/** A pass reads a source from its first page. Its state is saved after each page. */
export interface SourceState {
  /** A channel's uploads playlist, once it is known. */
  playlistId: string | null
  /** The next page of the pass in progress. */
  pageToken: string | null
  pageCount: number
  /** The first video of the pass in progress: for a channel, its newest upload. */
  firstVideoId: string | null
  /** A channel's newest upload at its last complete pass. The next pass ends there. */
  stopVideoId: string | null
  attemptedAt: Date | null
  completedAt: Date | null
}

export interface StoredSource extends Source, SourceState {
  id: number
}

export const FIRST_PAGE_STATE = { pageToken: null, pageCount: 0, firstVideoId: null }

export class SourceStore {
  private readonly model: ModelStatic<Model<StoredSource, Source> & StoredSource>

  constructor(
    sequelize: Sequelize,
    private readonly clock: Clock
  ) {
    this.model = sequelize.define(
      'CatalogSource',
      {
        id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
        kind: DataTypes.STRING,
        reference: DataTypes.STRING,
        genre: DataTypes.STRING,
        playlistId: DataTypes.STRING,
        pageToken: DataTypes.TEXT,
        pageCount: { type: DataTypes.INTEGER, defaultValue: 0 },
        firstVideoId: DataTypes.STRING,
        stopVideoId: DataTypes.STRING,
        attemptedAt: DataTypes.DATE(3),
        completedAt: DataTypes.DATE(3)
      },
      { tableName: 'catalog_sources' }
    )
  }

  /** A source that is already stored is left as it is. */
  async addSources(sources: Source[]): Promise<void> {
    await this.model.bulkCreate(sources, { ignoreDuplicates: true })
  }

  /** The least recently attempted come first, so a failing source cannot block the others. */
  listSources(): Promise<StoredSource[]> {
    return this.model.findAll({ order: ['attemptedAt', 'id'], raw: true })
  }

  findSource({ kind, reference }: Source): Promise<StoredSource | null> {
    return this.model.findOne({ where: { kind, reference }, raw: true })
  }

  /** A query is not repeated daily, because it would spend the searches that users need. */
  isDue({ kind, pageToken, completedAt }: StoredSource): boolean {
    if (pageToken || !completedAt) return true
    return kind !== 'query' && this.clock.getTime() - completedAt.getTime() >= DAY_MS
  }

  async updateSource(source: StoredSource, changes: Partial<StoredSource>): Promise<StoredSource> {
    await this.model.update(changes, { where: { id: source.id } })
    return { ...source, ...changes }
  }

  async deleteSource({ kind, reference }: Source): Promise<void> {
    await this.model.destroy({ where: { kind, reference } })
  }
}
