import type { Member, QueueEntry } from '../protocol/room-state'
import { compareByPosition } from './entries'

interface PlaybackOrderInput<Entry> {
  rotation: boolean
  members: Pick<Member, 'userId' | 'lastFinishedAt'>[]
  entries: Entry[]
}

/** Returns the queued entries in the order in which they will play. */
export function computePlaybackOrder<Entry extends QueueEntry>({
  rotation,
  members,
  entries
}: PlaybackOrderInput<Entry>): Entry[] {
  const queuedEntries = entries.filter(entry => entry.status === 'queued').sort(compareByPosition)
  if (!rotation) return queuedEntries

  const lastFinishedAtBySinger = new Map(
    members.map(member => [member.userId, member.lastFinishedAt])
  )
  const playingEntry = entries.find(entry => entry.status === 'playing')
  if (playingEntry) lastFinishedAtBySinger.set(playingEntry.addedBy, Number.MAX_SAFE_INTEGER)
  const getLastFinishedAt = (userId: string): number => lastFinishedAtBySinger.get(userId) ?? -1

  const entriesBySinger = new Map<string, Entry[]>()
  for (const entry of queuedEntries) {
    const singerEntries = entriesBySinger.get(entry.addedBy) ?? []
    singerEntries.push(entry)
    entriesBySinger.set(entry.addedBy, singerEntries)
  }

  // The sort is stable, so singers with equal `lastFinishedAt` stay in position order.
  const singers = Array.from(entriesBySinger).sort(
    ([leftId], [rightId]) => getLastFinishedAt(leftId) - getLastFinishedAt(rightId)
  )
  const rounds: Entry[][] = []
  for (const [, singerEntries] of singers) {
    singerEntries.forEach((entry, roundIndex) => (rounds[roundIndex] ??= []).push(entry))
  }
  return rounds.flat()
}
