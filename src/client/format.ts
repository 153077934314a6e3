import type { TFunction } from 'i18next'

/** Formats 215 as `3:35` and 3725 as `1:02:05`. */
export function formatClockDuration(durationSec: number): string {
  const totalSeconds = Math.floor(durationSec)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = String(Math.floor(totalSeconds / 60) % 60)
  const seconds = String(totalSeconds % 60).padStart(2, '0')
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`
}

/** Formats 5 as `5 min` and 65 as `1 h 5 min`. */
export function formatMinutes(translate: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  return hours > 0
    ? translate('common.hoursAndMinutes', { hours, minutes })
    : translate('common.minutes', { minutes })
}

/** A stored title is empty once its video no longer exists. */
export function formatSongTitle(translate: TFunction, title: string): string {
  return title || translate('common.videoUnavailable')
}

export function formatInitial(name: string): string {
  return Array.from(name.toUpperCase())[0] ?? ''
}
