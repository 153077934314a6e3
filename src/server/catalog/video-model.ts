import { DataTypes, type Model, type ModelStatic, type Sequelize } from 'sequelize'
import type { Video } from '../../shared/protocol/catalog'
import { createSearchDocument, type SearchDocument } from './search/search-document'

export interface VideoRow extends Video, SearchDocument {
  /** Rises in import order. */
  rowId: number
  /** Separated by spaces. */
  genreTags: string
  /** No copy of this video's metadata, in any table, is older. */
  refreshedAt: Date
}

export type VideoModel = ModelStatic<Model<VideoRow> & VideoRow>

export function defineVideoModel(sequelize: Sequelize): VideoModel {
  return sequelize.define(
    'CatalogVideo',
    {
      rowId: { type: DataTypes.INTEGER, primaryKey: true },
      videoId: DataTypes.STRING,
      title: DataTypes.STRING,
      durationSec: DataTypes.INTEGER,
      thumbUrl: DataTypes.STRING,
      genreTags: DataTypes.STRING,
      segments: DataTypes.TEXT,
      searchText: DataTypes.TEXT,
      refreshedAt: DataTypes.DATE(3)
    },
    { tableName: 'catalog_videos' }
  )
}

export function pickVideoFields({ videoId, title, durationSec, thumbUrl }: Video): Video {
  return { videoId, title, durationSec, thumbUrl }
}

export function createVideoRow(
  video: Video,
  rowId: number,
  genreTags: string[],
  refreshedAt: Date
): VideoRow {
  const document = createSearchDocument(video.title, genreTags)
  return { ...video, ...document, rowId, genreTags: genreTags.join(' '), refreshedAt }
}
