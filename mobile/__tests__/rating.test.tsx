import { screen } from '@testing-library/react-native'
import { PHASE_DURATIONS_MS } from '../../src/shared/limits'
import {
  launchApp,
  launchInRoom,
  openTab,
  pressButton,
  pressControl,
  selectRoomMenuItem,
  server,
  typeText
} from './support/app'
import { answerAlert } from './support/device'
import { createPlayingParty, SONG_A, SONG_B, startVideo } from './support/room'

async function createScoredParty() {
  const party = await createPlayingParty({ premium: 'lifetime' })
  await party.host.runCommand('room:configure', { scoringOn: true })
  const { room } = await party.host.fetchSnapshot()
  return { ...party, entryId: room.currentEntryId }
}

describe('Rating', () => {
  test('acceptance check 8: ratings of 4 and 5 stars give a score of 90', async () => {
    const { host, tv, entryId } = await createScoredParty()
    const otherRater = await server.joinAsGuest(host.roomCode, 'Bo')
    await launchInRoom(host)
    await tv.reportPlayback('ended')
    await otherRater.runCommand('rating:submit', { entryId, stars: 5 })
    await pressControl('radio', '4 stars')
    await screen.findByText(/^Rating sent/)

    await server.advanceClock(PHASE_DURATIONS_MS.rating)
    expect(await screen.findByText('Score: 90')).toBeVisible()
  })

  test('a dismissed sheet reopens, and its rating can be changed', async () => {
    const { host, tv } = await createScoredParty()
    await launchInRoom(host)
    await tv.reportPlayback('ended')
    await pressControl('radio', '2 stars')
    await screen.findByText(/^Rating sent/)
    await pressButton('Close')
    await pressButton('Rate the singer')
    expect(await screen.findByLabelText('2 stars')).toBeChecked()

    await pressControl('radio', '5 stars')
    // A reopened sheet shows only an acknowledged rating.
    await pressButton('Close')
    await pressButton('Rate the singer')
    await screen.findByRole('radio', { name: '5 stars', checked: true })
    await server.advanceClock(PHASE_DURATIONS_MS.rating)
    expect(await screen.findByText('Score: 100')).toBeVisible()
  })

  test('"You\'re next" and the sheet reach a member who went back to Home', async () => {
    const { host, tv } = await createScoredParty()
    await launchInRoom(host)
    await pressButton('Back')
    expect(screen.queryByRole('tab')).toBeNull()
    await host.addSong(SONG_B.videoId)
    expect(await screen.findByText("You're next")).toBeVisible()

    await tv.reportPlayback('ended')
    await pressControl('radio', '4 stars')
    expect(await screen.findByText(/^Rating sent/)).toBeVisible()
  })

  test('a phone that starts mid-window opens the sheet, disabled for the singer', async () => {
    const { guest, tv } = await createScoredParty()
    await tv.reportPlayback('ended')
    await launchApp({ session: guest, path: `/rooms/${guest.roomId}` })
    expect(await screen.findByLabelText('5 stars')).toBeDisabled()
    expect(screen.getByText(/^This was your song/)).toBeVisible()
  })

  test('the sheet keeps a half-typed search', async () => {
    const { host, tv } = await createScoredParty()
    await launchInRoom(host)
    await openTab('Search')
    await typeText('Search songs', 'neon orch')
    await tv.reportPlayback('ended')
    await screen.findByText('Rate An')
    await server.advanceClock(PHASE_DURATIONS_MS.rating)
    expect(await screen.findByLabelText('Search songs')).toHaveDisplayValue('neon orch')
  })

  test('the sheet opens again for the next song', async () => {
    const { host, guest, tv } = await createScoredParty()
    await guest.addSong(SONG_B.videoId, 'Bà Ngoại')
    await launchInRoom(host)
    await tv.reportPlayback('ended')
    await pressButton('Close')
    await server.advanceClock(PHASE_DURATIONS_MS.rating)
    await server.advanceClock(PHASE_DURATIONS_MS.score)
    await startVideo(tv)
    await tv.reportPlayback('ended')
    expect(await screen.findByText('Rate Bà Ngoại')).toBeVisible()
  })
})

describe('Recap', () => {
  test('End night shows the statistics of the night', async () => {
    const { host, tv, entryId } = await createScoredParty()
    await tv.reportPlayback('ended')
    await host.runCommand('rating:submit', { entryId, stars: 4 })
    await server.advanceClock(PHASE_DURATIONS_MS.rating)
    await launchInRoom(host)
    await selectRoomMenuItem('Host settings')
    await pressButton('End night')
    await answerAlert('End night')

    const [songCount, timeSung, topSinger, topSong] = await screen.findAllByRole('summary')
    expect(songCount).toHaveTextContent('Songs sung1')
    expect(timeSung).toHaveTextContent('Time sung4 min')
    expect(topSinger).toHaveTextContent('Top singerAn')
    expect(topSong).toHaveTextContent(`Top-scoring song${SONG_A.title}An · 80 points`)
  })

  test('the end of the night takes a guest from the rating sheet to the recap', async () => {
    const { host, guest, tv } = await createScoredParty()
    await launchInRoom(guest)
    await tv.reportPlayback('ended')
    await screen.findByText('Rate An')
    await host.runCommand('room:end')
    await screen.findByText('That’s a wrap')
    await pressButton('Back')
    expect(await screen.findByText('Hi, An')).toBeVisible()
  })
})
