import { isHiddenFromAccessibility, screen, waitFor, within } from '@testing-library/react-native'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { FAKE_VIDEOS } from '../../../dev/catalog/fake-videos'
import { pressButton, server } from './app'

export const [SONG_A, SONG_B, SONG_C, SONG_D] = FAKE_VIDEOS

/** Creates a room with the host Mai and the anonymous guest An. */
export async function createParty(settings = {}) {
  const host = await server.createRoom({ hostName: 'Mai', ...settings })
  return { host, guest: await server.joinAsGuest(host.roomCode, 'An') }
}

/** Creates a party whose TV is playing the video of An's `SONG_A`. */
export async function createPlayingParty(settings = {}) {
  const { host, guest } = await createParty(settings)
  const tv = await server.pairDisplay(host)
  await guest.addSong(SONG_A.videoId)
  await startVideo(tv)
  return { host, guest, tv }
}

export async function startVideo(tv) {
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)
  await tv.reportPlayback('playing')
}

export async function addSongs(member, songs) {
  for (const { videoId } of songs) await member.addSong(videoId)
}

/** The visible song or member rows. `getAllByRole` omits them, as they only group elements. */
export function listRows() {
  return screen.root
    .findAll(({ type, props }) => type === 'View' && props.role === 'listitem')
    .filter(row => !isHiddenFromAccessibility(row))
}

export function getRowTitle(row) {
  return within(row).getAllByText(/./)[0].props.children
}

/** Waits for the row with `title` and returns its queries. */
export function findRow(title: string) {
  return waitFor(() => {
    const rows = listRows()
    const titles = rows.map(getRowTitle)
    expect(titles).toContain(title)
    return within(rows[titles.indexOf(title)])
  })
}

/** Waits until the visible list consists of `songs`, in that order. */
export async function waitForSongs(songs) {
  await waitFor(() => expect(listRows().map(getRowTitle)).toEqual(songs.map(song => song.title)))
}

export async function selectRowOption(rowTitle: string, optionName: string) {
  await pressButton(`Options for ${rowTitle}`)
  await pressButton(optionName)
}
