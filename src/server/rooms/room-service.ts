import { isEqual } from 'es-toolkit'
import type { User } from '../../shared/protocol/accounts'
import type { Video } from '../../shared/protocol/catalog'
import type { VideoCopyStore } from '../catalog/video-copy-store'
import { pickVideoFields } from '../catalog/video-model'
import { getSessionChannel } from '../realtime/channels'
import { applyUserChange, eraseUser, mergeGuest } from './commands/account-commands'
import { refreshVideoCopies } from './commands/entry-commands'
import { readRecap } from './read-recap'
import type { RoomContext } from './room-context'

/** What other features ask of rooms. Every write runs as a room command and is safe to repeat. */
export interface RoomService {
  /** Applies a changed display name, tier or anonymity to the user's open rooms. */
  applyUserChange(user: User): Promise<void>
  /** Moves the memberships, entries, ratings and removals of `guestId` to `account`. */
  mergeGuest(guestId: string, account: User): Promise<void>
  /** Ends the rooms that `userId` hosts and erases the user's name and ratings from every room. */
  eraseUser(userId: string): Promise<void>
  /** Closes the sockets of these sessions in every process. */
  disconnectSessions(tokenHashes: string[]): void
  /** The played songs of an ended room, in played order. Throws a refusal for a non-member. */
  listPlayedVideos(roomId: string, userId: string): Promise<Video[]>
  videoCopies: VideoCopyStore
  /** Finishes the commands in progress, then closes Socket.IO and the HTTP server. */
  close(): Promise<void>
}

export function createRoomService({
  io,
  roomStore,
  runner
}: RoomContext): Omit<RoomService, 'close'> {
  return {
    async applyUserChange(user) {
      for (const room of await roomStore.listUserRooms(user.id)) {
        if (room.state === 'open') await runner.runCommand(room.id, applyUserChange, user)
      }
    },

    async mergeGuest(guestId, account) {
      for (const room of await roomStore.listUserRooms(guestId)) {
        await runner.runCommand(room.id, mergeGuest, { guestId, account })
      }
    },

    async eraseUser(userId) {
      for (const room of await roomStore.listUserRooms(userId)) {
        await runner.runCommand(room.id, eraseUser, userId)
      }
    },

    disconnectSessions(tokenHashes) {
      // An empty list of channels would select every socket.
      if (tokenHashes.length > 0) io.in(tokenHashes.map(getSessionChannel)).disconnectSockets(true)
    },

    async listPlayedVideos(roomId, userId) {
      const { playedEntries } = await readRecap(runner, roomId, userId)
      return playedEntries.map(pickVideoFields)
    },

    videoCopies: {
      async updateVideoCopies(videos) {
        const videosById = new Map(videos.map(video => [video.videoId, pickVideoFields(video)]))
        const copies = await roomStore.listVideoCopies([...videosById.keys()])
        const outdatedCopies = copies.filter(
          copy => !isEqual(pickVideoFields(copy), videosById.get(copy.videoId))
        )
        for (const roomId of new Set(outdatedCopies.map(copy => copy.roomId))) {
          await runner.runCommand(roomId, refreshVideoCopies, videos)
        }
      }
    }
  }
}
