import type { Video } from '../../shared/protocol/catalog'

/** A table that copies video metadata, which YouTube requires to be refreshed or deleted. */
export interface VideoCopyStore {
  /** Overwrites each copy of `videos`. A video that no longer exists has an empty `title` and `thumbUrl` and `durationSec` 0. */
  updateVideoCopies(videos: Video[]): Promise<void>
}
