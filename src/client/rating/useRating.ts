import { clamp } from 'es-toolkit'
import { useState } from 'react'
import { PHASE_DURATIONS_MS, SECOND_MS } from '../../shared/limits'
import type { ControlButton } from '../action'
import { formatSongTitle } from '../format'
import { useTranslate } from '../i18n/useTranslate'
import { useServerTime } from '../playback/useServerTime'
import type { OwnRating } from '../room/room-draft'
import { sendCommand } from '../room/send-command'
import { createSingerLabeler } from '../room/singer-label'
import { useIsOnline, useSnapshot } from '../room/useSnapshot'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { findRatedEntry } from './useRatingSheet'
import { useSavedRating } from './useSavedRating'

const STAR_COUNTS = [1, 2, 3, 4, 5]

export interface StarButton extends ControlButton {
  stars: number
  /** True for the chosen star and those before it. */
  isFilled: boolean
  isSelected: boolean
}

export interface Rating {
  /** "Rate An". */
  heading: string
  songTitle: string
  singerColor: string
  /** Such as "12 s left". */
  countdownLabel: string
  /** The part of the window that remains, from 1 to 0. */
  remainingFraction: number
  /** Selecting one submits it, and selecting another changes the rating. */
  starButtons: StarButton[]
  /** The prompt, the confirmation, or why the singer cannot rate. */
  hint: string
}

/** Returns null outside the rating window. `prompt` replaces the default. */
export function useRating(prompt?: string): Rating | null {
  const client = useClient()
  const translate = useTranslate()
  const userId = useUser()?.id
  const isOnline = useIsOnline()
  const entry = useSnapshot(findRatedEntry)
  const members = useSnapshot(snapshot => snapshot.members) ?? []
  const phaseEndsAt = useSnapshot(({ room }) => room.phaseEndsAt) ?? 0
  const serverTime = useServerTime(entry !== undefined)
  const { savedRating, saveRating } = useSavedRating()
  const [pendingRating, setPendingRating] = useState<OwnRating | null>(null)
  if (!entry) return null

  async function submitRating(entryId: string, stars: number): Promise<void> {
    const rating = { entryId, stars }
    setPendingRating(rating)
    if (await sendCommand(client, 'rating:submit', rating)) saveRating(rating)
    setPendingRating(latestRating => (latestRating === rating ? null : latestRating))
  }

  const isSinger = entry.addedBy === userId
  const shownRating = pendingRating ?? savedRating
  const selectedStars = shownRating?.entryId === entry.id ? shownRating.stars : 0
  const raterHint =
    savedRating?.entryId === entry.id
      ? translate('room.rating.saved')
      : (prompt ?? translate('room.rating.prompt'))
  const remainingMs = clamp(phaseEndsAt - serverTime, 0, PHASE_DURATIONS_MS.rating)
  const singer = createSingerLabeler(members)(entry)
  return {
    heading: translate('room.rating.heading', { name: singer.name }),
    songTitle: formatSongTitle(translate, entry.title),
    singerColor: singer.color,
    countdownLabel: translate('room.rating.countdown', {
      seconds: Math.ceil(remainingMs / SECOND_MS)
    }),
    remainingFraction: remainingMs / PHASE_DURATIONS_MS.rating,
    starButtons: STAR_COUNTS.map(stars => ({
      stars,
      label: translate('room.rating.stars', { count: stars }),
      isFilled: stars <= selectedStars,
      isSelected: stars === selectedStars,
      isDisabled: isSinger || !isOnline,
      onSelect: () => void submitRating(entry.id, stars)
    })),
    hint: isSinger ? translate('room.rating.ownSong') : raterHint
  }
}
