import { DataTypes, type DataType, type ModelAttributeColumnOptions } from 'sequelize'
import { ensureIndex, ID_TYPE, TABLE_OPTIONS, TOKEN_HASH_TYPE, type Migration } from './definitions'

const { BOOLEAN, DOUBLE, ENUM, INTEGER, STRING, TEXT } = DataTypes

/** Epoch milliseconds, as in the protocol, so that a command converts no dates. */
const EPOCH_MS = DataTypes.BIGINT

function requireColumn(type: DataType): ModelAttributeColumnOptions {
  return { type, allowNull: false }
}

const roomReference = { type: ID_TYPE, references: { model: 'rooms', key: 'id' } }
const roomIdColumn = { ...roomReference, primaryKey: true, onDelete: 'CASCADE' }

const columnsByTable = {
  rooms: {
    id: { type: ID_TYPE, primaryKey: true },
    version: requireColumn(INTEGER),
    code: requireColumn(STRING(6)),
    name: requireColumn(STRING(40)),
    hostId: requireColumn(ID_TYPE),
    hostLastSeen: requireColumn(EPOCH_MS),
    passwordHash: STRING,
    locked: requireColumn(BOOLEAN),
    requireApproval: requireColumn(BOOLEAN),
    perPersonLimit: INTEGER,
    rotation: requireColumn(BOOLEAN),
    scoringOn: requireColumn(BOOLEAN),
    maxMembers: INTEGER,
    state: requireColumn(ENUM('open', 'ended')),
    currentEntryId: ID_TYPE,
    playback: requireColumn(ENUM('playing', 'paused', 'idle')),
    pauseReason: STRING(32),
    autoplayBlocked: requireColumn(BOOLEAN),
    lastCommand: TEXT,
    volume: requireColumn(INTEGER),
    tvDeviceId: ID_TYPE,
    failoverAt: EPOCH_MS,
    phase: requireColumn(ENUM('idle', 'upNext', 'video', 'rating', 'score', 'unavailable')),
    phaseEndsAt: EPOCH_MS,
    phaseRemainingMs: INTEGER,
    attemptId: ID_TYPE,
    positionSec: requireColumn(DOUBLE),
    positionUpdatedAt: EPOCH_MS,
    consecutiveUnavailableCount: requireColumn(INTEGER),
    ratingCount: requireColumn(INTEGER),
    recap: TEXT,
    createdAt: requireColumn(EPOCH_MS),
    endedAt: EPOCH_MS,
    openCode: "VARCHAR(6) GENERATED ALWAYS AS (IF(state = 'open', code, NULL)) STORED"
  },
  members: {
    roomId: roomIdColumn,
    userId: { type: ID_TYPE, primaryKey: true },
    name: requireColumn(STRING(24)),
    role: requireColumn(ENUM('host', 'moderator', 'guest')),
    isAnonymous: requireColumn(BOOLEAN),
    joinedAt: requireColumn(EPOCH_MS),
    removed: requireColumn(BOOLEAN),
    leftAt: EPOCH_MS,
    lastFinishedAt: EPOCH_MS
  },
  queue_entries: {
    roomId: roomIdColumn,
    sequenceNumber: { type: INTEGER, primaryKey: true },
    id: requireColumn(ID_TYPE),
    requestId: requireColumn(STRING(64)),
    requestSkippedCount: requireColumn(INTEGER),
    videoId: requireColumn(STRING(64)),
    title: requireColumn(TEXT),
    durationSec: requireColumn(INTEGER),
    thumbUrl: requireColumn(TEXT),
    addedBy: requireColumn(ID_TYPE),
    singerName: requireColumn(STRING(24)),
    status: requireColumn(
      ENUM('pending', 'queued', 'playing', 'played', 'skipped', 'rejected', 'cancelled')
    ),
    position: requireColumn(DOUBLE),
    startedAt: EPOCH_MS,
    endedAt: EPOCH_MS,
    score: INTEGER,
    unavailable: requireColumn(BOOLEAN)
  },
  ratings: {
    roomId: roomIdColumn,
    entryId: { type: ID_TYPE, primaryKey: true },
    raterId: { type: ID_TYPE, primaryKey: true },
    stars: requireColumn(INTEGER),
    createdAt: requireColumn(EPOCH_MS)
  },
  displays: {
    id: { type: ID_TYPE, primaryKey: true },
    tokenHash: { ...requireColumn(TOKEN_HASH_TYPE), unique: true },
    kind: requireColumn(ENUM('browser', 'android-tv', 'cast', 'in-app')),
    name: STRING(40),
    supportsVolume: requireColumn(BOOLEAN),
    backgrounded: requireColumn(BOOLEAN),
    pairCode: STRING(8),
    pairCodeExpiresAt: EPOCH_MS,
    pairedRoomId: roomReference,
    pairedAt: EPOCH_MS,
    connectionId: ID_TYPE,
    lastSeen: requireColumn(EPOCH_MS)
  },
  issued_pair_codes: {
    pairCode: { type: STRING(8), primaryKey: true },
    expiresAt: requireColumn(EPOCH_MS)
  }
}

export const roomsMigration: Migration = {
  name: '002-rooms',
  async up({ context: queryInterface }) {
    for (const [tableName, columns] of Object.entries(columnsByTable)) {
      await queryInterface.createTable(tableName, columns, TABLE_OPTIONS)
    }
    await ensureIndex(queryInterface, 'rooms', ['openCode'], { unique: true })
    await ensureIndex(queryInterface, 'rooms', ['phaseEndsAt'])
    await ensureIndex(queryInterface, 'rooms', ['failoverAt'])
    await ensureIndex(queryInterface, 'rooms', ['state', 'hostLastSeen'])
    await ensureIndex(queryInterface, 'members', ['userId', 'joinedAt'])
    await ensureIndex(queryInterface, 'queue_entries', ['videoId'])
    await ensureIndex(queryInterface, 'displays', ['pairCode'])
    await ensureIndex(queryInterface, 'displays', ['connectionId'])
    await ensureIndex(queryInterface, 'issued_pair_codes', ['expiresAt'])
  }
}
