import { DataTypes, type QueryInterface } from 'sequelize'
import { ensureIndex, ID_TYPE, TABLE_OPTIONS, TIMESTAMP_TYPE, type Migration } from './definitions'

const VIDEO_ID_TYPE = DataTypes.STRING(11)

async function createVideoTables(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable(
    'catalog_videos',
    {
      rowId: { type: DataTypes.INTEGER, primaryKey: true },
      videoId: { type: VIDEO_ID_TYPE, allowNull: false, unique: true },
      title: { type: DataTypes.STRING(255), allowNull: false },
      durationSec: { type: DataTypes.INTEGER, allowNull: false },
      thumbUrl: { type: DataTypes.STRING(255), allowNull: false },
      genreTags: { type: DataTypes.STRING(255), allowNull: false },
      segments: { type: DataTypes.TEXT, allowNull: false },
      searchText: { type: DataTypes.TEXT, allowNull: false },
      isDemoted: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
      refreshedAt: { type: TIMESTAMP_TYPE, allowNull: false }
    },
    TABLE_OPTIONS
  )
  await ensureIndex(queryInterface, 'catalog_videos', ['isDemoted', 'rowId'])
  await ensureIndex(queryInterface, 'catalog_videos', ['refreshedAt'])

  await queryInterface.createTable(
    'catalog_phrases',
    {
      // VARCHAR would ignore the trailing space that marks the end of a word.
      phrase: { type: 'VARBINARY(96)', primaryKey: true },
      rowId: { type: DataTypes.INTEGER, primaryKey: true },
      searchText: { type: 'VARBINARY(2560)', allowNull: false }
    },
    TABLE_OPTIONS
  )

  await queryInterface.createTable(
    'catalog_write_lock',
    { id: { type: DataTypes.INTEGER, primaryKey: true } },
    TABLE_OPTIONS
  )
  await queryInterface.sequelize.query('INSERT IGNORE INTO catalog_write_lock (id) VALUES (1)')

  await queryInterface.createTable(
    'playback_failures',
    {
      videoId: { type: VIDEO_ID_TYPE, primaryKey: true },
      roomId: { type: ID_TYPE, primaryKey: true },
      failedAt: { type: TIMESTAMP_TYPE, allowNull: false }
    },
    TABLE_OPTIONS
  )
}

async function createYoutubeTables(queryInterface: QueryInterface): Promise<void> {
  await queryInterface.createTable(
    'catalog_sources',
    {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      kind: { type: DataTypes.ENUM('channel', 'playlist', 'query'), allowNull: false },
      reference: { type: DataTypes.STRING(255), allowNull: false },
      genre: { type: DataTypes.STRING(16) },
      playlistId: { type: DataTypes.STRING(255) },
      pageToken: { type: DataTypes.TEXT },
      pageCount: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      firstVideoId: { type: VIDEO_ID_TYPE },
      stopVideoId: { type: VIDEO_ID_TYPE },
      attemptedAt: { type: TIMESTAMP_TYPE },
      completedAt: { type: TIMESTAMP_TYPE }
    },
    TABLE_OPTIONS
  )
  await ensureIndex(queryInterface, 'catalog_sources', ['kind', 'reference'], { unique: true })

  await queryInterface.createTable(
    'youtube_quota_usage',
    {
      day: { type: DataTypes.DATEONLY, primaryKey: true },
      bucket: { type: DataTypes.STRING(64), primaryKey: true },
      usedCount: { type: DataTypes.INTEGER, allowNull: false }
    },
    TABLE_OPTIONS
  )

  await queryInterface.createTable(
    'live_searches',
    {
      queryHash: { type: DataTypes.STRING(64), primaryKey: true },
      videoIds: { type: DataTypes.TEXT, allowNull: false },
      searchedAt: { type: TIMESTAMP_TYPE, allowNull: false }
    },
    TABLE_OPTIONS
  )
}

export const catalogMigration: Migration = {
  name: '003-catalog',
  async up({ context: queryInterface }) {
    await createVideoTables(queryInterface)
    await createYoutubeTables(queryInterface)
  }
}
