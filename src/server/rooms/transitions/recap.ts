import { countBy, groupBy, sumBy } from 'es-toolkit'
import type { Member, Recap } from '../../../shared/protocol/room-state'
import { computeMemberLabels } from '../../../shared/room/members'
import type { RoomDraft } from '../state/room-draft'
import type { Rating, StoredEntry } from '../state/stored-rows'

/** Returns the `played` entries in played order. */
export function selectPlayedEntries(entries: StoredEntry[]): StoredEntry[] {
  return entries
    .filter(entry => entry.status === 'played')
    .sort((left, right) => (left.endedAt ?? 0) - (right.endedAt ?? 0))
}

function sumDurationSec(entries: StoredEntry[]): number {
  return sumBy(entries, entry => entry.durationSec)
}

/** Most songs, then most seconds, then earliest. A song queued under another name counts for it. */
function findTopSingerName(playedEntries: StoredEntry[], members: Member[]): string | null {
  const entriesBySinger = groupBy(playedEntries, entry => `${entry.addedBy}:${entry.singerName}`)
  const entry = Object.values(entriesBySinger).sort(
    (left, right) => right.length - left.length || sumDurationSec(right) - sumDurationSec(left)
  )[0]?.[0]
  if (!entry) return null
  const adder = members.find(member => member.userId === entry.addedBy)
  const label = computeMemberLabels(members).get(entry.addedBy)
  return label && adder?.name === entry.singerName ? label.name : entry.singerName
}

/** Highest score, then most ratings, then earliest. */
function findTopEntry(
  playedEntries: StoredEntry[],
  ratings: Rating[]
): (StoredEntry & { score: number }) | undefined {
  const ratingCounts = countBy(ratings, rating => rating.entryId)
  const getRatingCount = (entry: StoredEntry): number => ratingCounts[entry.id] ?? 0
  return playedEntries
    .flatMap(entry => (entry.score === null ? [] : { ...entry, score: entry.score }))
    .sort(
      (left, right) => right.score - left.score || getRatingCount(right) - getRatingCount(left)
    )[0]
}

export function computeRecap(draft: RoomDraft): Recap {
  const playedEntries = selectPlayedEntries(draft.entries.listRows())
  const topEntry = findTopEntry(playedEntries, draft.ratings.listRows())
  return {
    roomId: draft.room.id,
    songCount: playedEntries.length,
    secondsSung: sumDurationSec(playedEntries),
    topSingerName: findTopSingerName(playedEntries, draft.members.listRows()),
    topEntryId: topEntry?.id ?? null,
    topSong: topEntry
      ? { title: topEntry.title, singerName: topEntry.singerName, score: topEntry.score }
      : null
  }
}

/** Copies changed names and titles into a stored recap. Its totals stay as they were stored. */
export function refreshRecapText(draft: RoomDraft): void {
  if (draft.room.recap === null) return
  const { songCount, secondsSung } = draft.room.recap
  draft.updateRoom({ recap: { ...computeRecap(draft), songCount, secondsSung } })
}
