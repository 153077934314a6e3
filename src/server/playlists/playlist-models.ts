import { DataTypes, type Model, type ModelStatic, type Sequelize } from 'sequelize'
import type { PlaylistSong } from '../../shared/protocol/playlists'
import { defineUserModel } from '../auth/user-model'

export interface PlaylistRow {
  id: string
  ownerId: string
  name: string
  /** `name` after `normalizeSearchText`. */
  searchName: string
  isPublic: boolean
  followerCount: number
  updatedAt: Date
}

export interface SongRow extends PlaylistSong {
  playlistId: string
  position: number
}

interface FollowRow {
  userId: string
  playlistId: string
  createdAt: Date
}

export interface PlaylistModels {
  sequelize: Sequelize
  users: ReturnType<typeof defineUserModel>
  playlists: ModelStatic<Model<PlaylistRow> & PlaylistRow>
  songs: ModelStatic<Model<SongRow> & SongRow>
  follows: ModelStatic<Model<FollowRow> & FollowRow>
}

export function definePlaylistModels(sequelize: Sequelize): PlaylistModels {
  return {
    sequelize,
    users: defineUserModel(sequelize),
    playlists: sequelize.define('playlist', {
      id: { type: DataTypes.STRING, primaryKey: true },
      ownerId: DataTypes.STRING,
      name: DataTypes.STRING,
      searchName: DataTypes.STRING,
      isPublic: DataTypes.BOOLEAN,
      followerCount: DataTypes.INTEGER,
      updatedAt: DataTypes.DATE(3)
    }),
    songs: sequelize.define('playlist_song', {
      id: { type: DataTypes.STRING, primaryKey: true },
      playlistId: DataTypes.STRING,
      position: DataTypes.INTEGER,
      videoId: DataTypes.STRING,
      title: DataTypes.STRING,
      durationSec: DataTypes.INTEGER,
      thumbUrl: DataTypes.STRING
    }),
    follows: sequelize.define('follow', {
      userId: { type: DataTypes.STRING, primaryKey: true },
      playlistId: { type: DataTypes.STRING, primaryKey: true },
      createdAt: DataTypes.DATE(3)
    })
  }
}
