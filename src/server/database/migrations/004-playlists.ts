import { DataTypes } from 'sequelize'
import { USER_ID_COLUMN } from './001-accounts'
import { ensureIndex, ID_TYPE, TABLE_OPTIONS, TIMESTAMP_TYPE, type Migration } from './definitions'

const PLAYLIST_ID_COLUMN = {
  type: ID_TYPE,
  allowNull: false,
  references: { model: 'playlists', key: 'id' },
  onDelete: 'CASCADE'
}

export const playlistsMigration: Migration = {
  name: '004-playlists',
  async up({ context: queryInterface }) {
    await queryInterface.createTable(
      'playlists',
      {
        id: { type: ID_TYPE, primaryKey: true },
        ownerId: USER_ID_COLUMN,
        name: { type: DataTypes.STRING(40), allowNull: false },
        // Unicode normalization expands one character to at most 18.
        searchName: { type: DataTypes.STRING(40 * 18), allowNull: false },
        isPublic: { type: DataTypes.BOOLEAN, allowNull: false },
        followerCount: { type: DataTypes.INTEGER, allowNull: false },
        updatedAt: { type: TIMESTAMP_TYPE, allowNull: false }
      },
      TABLE_OPTIONS
    )
    // With `searchName` in the index, a public search reads only the rows that match.
    // MySQL filters within an index on a forward scan only, so the index has the search's order.
    await ensureIndex(queryInterface, 'playlists', [
      'isPublic',
      { name: 'followerCount', order: 'DESC' },
      { name: 'updatedAt', order: 'DESC' },
      { name: 'id', order: 'DESC' },
      'searchName'
    ])

    await queryInterface.createTable(
      'playlist_songs',
      {
        id: { type: ID_TYPE, primaryKey: true },
        playlistId: PLAYLIST_ID_COLUMN,
        position: { type: DataTypes.INTEGER, allowNull: false },
        videoId: { type: DataTypes.STRING(64), allowNull: false },
        title: { type: DataTypes.STRING(255), allowNull: false },
        durationSec: { type: DataTypes.INTEGER, allowNull: false },
        thumbUrl: { type: DataTypes.STRING(255), allowNull: false }
      },
      TABLE_OPTIONS
    )
    await ensureIndex(queryInterface, 'playlist_songs', ['videoId'])

    await queryInterface.createTable(
      'follows',
      {
        userId: { ...USER_ID_COLUMN, primaryKey: true },
        playlistId: { ...PLAYLIST_ID_COLUMN, primaryKey: true },
        createdAt: { type: TIMESTAMP_TYPE, allowNull: false }
      },
      TABLE_OPTIONS
    )
  }
}
