import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { launchInRoom, openTab, pressButton, server, typeText } from './support/app'
import {
  addSongs,
  createParty,
  findRow,
  SONG_A,
  SONG_B,
  SONG_C,
  SONG_D,
  waitForSongs
} from './support/room'

beforeEach(() => server.runCommand('configureSearch', { isReachable: true, pageSize: 3 }))

async function openSearch(settings?) {
  const { guest } = await createParty(settings)
  await launchInRoom(guest)
  await pressButton('Find a song')
  return guest
}

async function listSingerNames(member) {
  const { entries } = await member.fetchSnapshot()
  return entries
    .sort((left, right) => left.position - right.position)
    .map(entry => entry.singerName)
}

test('typing searches with "karaoke" added', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch')
  await openSearch()
  await typeText('Search songs', 'dont stop')
  await waitForSongs([SONG_B])
  expect(fetchSpy).toHaveBeenCalledWith(
    expect.stringContaining('q=dont%20stop%20karaoke'),
    expect.anything()
  )
})

test('a slow earlier response does not replace a later one', async () => {
  await openSearch()
  await findRow(SONG_A.title)
  let resolveSlowResponse
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(() => new Promise(resolve => (resolveSlowResponse = resolve)))
  await typeText('Search songs', 'neon')
  await waitFor(() => expect(resolveSlowResponse).toBeDefined())
  await typeText('Search songs', 'dont stop')
  await waitForSongs([SONG_B])

  const page = { videos: [{ ...SONG_C, thumbUrl: '' }], nextCursor: null, isApproximate: false }
  await act(async () => resolveSlowResponse(Response.json(page)))
  await pressButton(`Add ${SONG_B.title}`)
  await screen.findByText('Already queued')
  expect(screen.queryByText(SONG_C.title)).toBeNull()
})

test('a result has its duration and the attribution', async () => {
  await openSearch()
  expect((await findRow(SONG_A.title)).getByText('3:35')).toBeVisible()
  expect(screen.getByText('Videos from YouTube')).toBeVisible()
})

test('a query of one character names the allowed length', async () => {
  await openSearch()
  await typeText('Search songs', 'a')
  expect(await screen.findByText('Search with 2 to 100 characters')).toBeVisible()
})

test('a genre chip browses alone and narrows a query', async () => {
  await openSearch()
  await pressButton('Bolero')
  await screen.findByText(/Đêm Trăng Xóm Lụa/)
  await typeText('Search songs', 'chieu')
  await waitForSongs([{ title: 'Karaoke Đò Chiều Bến Sậy – Lâm Hoài Phố | Tone Nam' }])
})

test('the end of the list loads the next page', async () => {
  await openSearch()
  fireEvent(await screen.findByText(SONG_C.title), 'endReached')
  expect(await screen.findByText(SONG_D.title)).toBeVisible()
})

test('a failed search offers Retry', async () => {
  await server.runCommand('configureSearch', { isReachable: false })
  await openSearch()
  await screen.findByText('Search is unavailable right now')
  await server.runCommand('configureSearch', { isReachable: true })
  await pressButton('Retry')
  await waitForSongs([SONG_A, SONG_B, SONG_C])
})

test('an empty result offers a live search', async () => {
  const liveSong = { videoId: 'liveVideo01', title: 'Zither Waltz (Karaoke)', durationSec: 200 }
  await server.runCommand('addLiveVideos', [liveSong])
  await openSearch()
  await typeText('Search songs', 'zither')
  await screen.findByText(/^No songs found/)
  await pressButton('Search YouTube for more')
  await waitForSongs([liveSong])
})

test('a pasted link resolves to its video or says why it cannot play', async () => {
  await openSearch()
  await typeText('Search songs', `https://youtu.be/${SONG_D.videoId}?si=abc`)
  await waitForSongs([SONG_D])
  await typeText('Search songs', 'https://youtu.be/missing0001')
  expect(await screen.findByText('This video is private, removed or does not exist')).toBeVisible()
  expect(screen.queryByText('Retry')).toBeNull()
})

test('a double tap on Add makes one entry', async () => {
  const guest = await openSearch()
  const addButton = await screen.findByLabelText(`Add ${SONG_A.title}`)
  fireEvent.press(addButton)
  fireEvent.press(addButton)
  await screen.findByText('Already queued')
  expect(await listSingerNames(guest)).toEqual(['An'])
})

test("after a song for someone else, the next one is the guest's own again", async () => {
  const guest = await openSearch()
  await pressButton('Add for someone else')
  await typeText('Singer of the next song you add', 'Bà Ngoại')
  await pressButton(`Add ${SONG_A.title}`)
  await screen.findByText('Added to the queue')
  await pressButton(`Add ${SONG_B.title}`)
  await (await findRow(SONG_B.title)).findByText('Already queued')
  expect(await listSingerNames(guest)).toEqual(['Bà Ngoại', 'An'])
})

test('acceptance check 5: with approval on, an added song shows as pending', async () => {
  await openSearch({ requireApproval: true })
  await pressButton(`Add ${SONG_A.title}`)
  await screen.findByText('Sent for approval')
  await openTab('Queue')
  expect((await findRow(SONG_A.title)).getByText('Pending')).toBeVisible()
})

test('acceptance check 6: a third song shows "Limit reached (2)" and changes nothing', async () => {
  const guest = await openSearch({ perPersonLimit: 2 })
  await addSongs(guest, [SONG_A, SONG_B])
  await pressButton(`Add ${SONG_C.title}`)
  expect(await screen.findByText('Limit reached (2)')).toBeOnTheScreen()
  await openTab('Queue')
  await waitForSongs([SONG_A, SONG_B])
})
