import { describe, expect, test, vi } from 'vitest'
import { DAY_MS } from '../../../src/shared/limits'
import { API_FAILURES } from '../../fakes/youtube-data-api-resources'
import { CHANNEL_ID, createVideo, createVideos, setUpCatalog } from './catalog-fixture'

const catalog = setUpCatalog()
const { api } = catalog

async function runMaintenanceAfter(elapsedMs: number, updateVideoCopies = async () => {}) {
  catalog.time += elapsedMs
  api.requests = []
  await catalog.runMaintenance({ copyStores: [{ updateVideoCopies }] })
}

describe('new uploads', () => {
  async function importChannel() {
    api.addChannel({ channelId: CHANNEL_ID }, createVideos(10))
    api.pageSize = 2
    await catalog.runImport('--channel', CHANNEL_ID, '--genre', 'rock')
  }

  test("are added after a day, with the source's genre", async () => {
    await importChannel()
    api.addUploads(CHANNEL_ID, createVideos(3, 'Recent'))
    await runMaintenanceAfter(DAY_MS)
    expect(await catalog.searchTitles('recent', 'rock')).toHaveLength(3)
  })

  test('are not requested within a day', async () => {
    await importChannel()
    await runMaintenanceAfter(DAY_MS - 1)
    expect(api.requests).toEqual([])
  })

  test('cost one unit for an unchanged channel', async () => {
    await importChannel()
    await runMaintenanceAfter(DAY_MS)
    expect(api.requests).toHaveLength(1)
  })

  test('are found at the end of a playlist', async () => {
    const addedVideo = createVideo('Appended')
    api.addPlaylist('PL1', createVideos(4))
    api.pageSize = 2
    await catalog.runImport('--playlist', 'PL1')
    api.addVideos([addedVideo])
    api.playlists.get('PL1').push(addedVideo.videoId)

    await runMaintenanceAfter(DAY_MS)

    expect(await catalog.searchTitles('appended')).toEqual(['Appended'])
  })

  test('spend no search on an imported query', async () => {
    api.addVideos(createVideos(1))
    await catalog.runImport('--query', 'song')
    await runMaintenanceAfter(DAY_MS)
    expect(api.requests).toEqual([])
  })
})

describe('metadata refresh', () => {
  async function importVideo() {
    const video = createVideo('Original karaoke')
    api.addVideos([video])
    await catalog.runImport('--query', 'original', '--genre', 'pop')
    return video
  }

  test('indexes a changed title in place of the old one, in the same genre', async () => {
    api.addVideos([{ ...(await importVideo()), title: 'Renamed' }])
    await runMaintenanceAfter(24 * DAY_MS)

    expect(await catalog.searchTitles('renamed', 'pop')).toEqual(['Renamed'])
    expect(await catalog.searchTitles('original')).toEqual([])
  })

  test('costs one unit for 50 videos', async () => {
    api.addVideos(createVideos(120))
    await catalog.runImport('--query', 'song')
    await runMaintenanceAfter(24 * DAY_MS)
    expect(api.requests.map(request => request.params.id.split(',').length)).toEqual([50, 50, 20])
  })

  test('is not repeated on the next day', async () => {
    await importVideo()
    await runMaintenanceAfter(24 * DAY_MS)
    await runMaintenanceAfter(DAY_MS)
    expect(api.requests).toEqual([])
  })

  test.each([
    ['deleted', video => api.videos.delete(video.videoId)],
    ['no longer embeddable', video => api.addVideos([{ ...video, isEmbeddable: false }])]
  ])('removes a video that is %s from every result', async (_name, changeVideo) => {
    changeVideo(await importVideo())
    await runMaintenanceAfter(24 * DAY_MS)

    for (const query of [{}, { q: 'original' }, { genre: 'pop' }]) {
      expect(await catalog.searchAllVideoIds(query)).toEqual([])
    }
  })

  test('keeps metadata through a refusal before the storage period ends', async () => {
    await importVideo()
    api.interceptRequest = () => API_FAILURES.quotaExceeded
    await runMaintenanceAfter(28 * DAY_MS)
    expect(await catalog.searchTitles()).toEqual(['Original karaoke'])
  })

  test('erases metadata and its copies that it cannot refresh within 30 days', async () => {
    const { videoId } = await importVideo()
    const updateVideoCopies = vi.fn()
    api.interceptRequest = () => API_FAILURES.quotaExceeded

    await runMaintenanceAfter(29.5 * DAY_MS, updateVideoCopies)

    expect(await catalog.searchTitles()).toEqual([])
    expect(updateVideoCopies).toHaveBeenCalledExactlyOnceWith([
      { videoId, title: '', durationSec: 0, thumbUrl: '' }
    ])
  })

  test('restores erased metadata when the API answers again', async () => {
    await importVideo()
    api.failNextRequests(API_FAILURES.quotaExceeded)
    await runMaintenanceAfter(29.5 * DAY_MS)

    await runMaintenanceAfter(DAY_MS)

    expect(await catalog.searchTitles('original', 'pop')).toEqual(['Original karaoke'])
  })

  test('repeats a batch whose copies could not be written', async () => {
    await importVideo()
    const updateVideoCopies = vi.fn().mockRejectedValueOnce(new Error('Connection lost'))

    await runMaintenanceAfter(24 * DAY_MS, updateVideoCopies)
    await runMaintenanceAfter(0, updateVideoCopies)

    expect(updateVideoCopies).toHaveBeenCalledTimes(2)
  })
})
