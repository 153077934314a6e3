import { range } from 'es-toolkit'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { DAY_MS } from '../../../src/shared/limits'
import { listVideoIds, setUpCatalog } from './catalog-fixture'

const catalog = setUpCatalog()

async function recordFailures({ videoId }, roomIds = ['room-1', 'room-2']) {
  for (const roomId of roomIds) await catalog.search.recordPlaybackFailure(videoId, roomId)
}

function saveNumberedTitles(count: number, title: string, genre?) {
  return catalog.saveTitles(
    range(count).map(index => `${title} ${100 + index}`),
    genre
  )
}

describe('ranking', () => {
  test('an exact phrase ranks above the same words in another order', async () => {
    await catalog.saveTitles(['You Love Me', 'Love Is All You Need', 'P.S. I Love You'])
    expect((await catalog.searchTitles('love you'))[0]).toBe('P.S. I Love You')
  })

  test('a whole song name ranks above a longer name, and that above a longer word', async () => {
    const titles = ['Hello - Zed', 'Hello Again - Amy', 'Helloween - Power']
    await catalog.saveTitles(titles.toReversed())
    expect(await catalog.searchTitles('hello')).toEqual(titles)
  })

  test.each([
    ['a query', { q: 'love you' }],
    ['a genre', { genre: 'pop' }],
    ['the whole catalogue', {}],
    ['the closest matches', { q: 'love you zzzz' }]
  ])('a video that failed in two rooms ranks last in %s', async (_name, query) => {
    const videos = await catalog.saveTitles(['Love You', 'You Love Me'], 'pop')
    await recordFailures(videos[0])
    expect(await catalog.searchAllVideoIds(query)).toEqual(listVideoIds(videos.toReversed()))
  })

  test('repeated failures in one room change no rank', async () => {
    const [video] = await catalog.saveTitles(['Love You', 'You Love Me'])
    await recordFailures(video, ['room-1', 'room-1', 'room-1'])
    expect(await catalog.searchTitles('love you')).toEqual(['Love You', 'You Love Me'])
  })

  test('failures expire after 30 days', async () => {
    const videos = await catalog.saveTitles(['Love You', 'You Love Me'])
    catalog.api.addVideos(videos)
    await recordFailures(videos[0])

    catalog.time += 31 * DAY_MS
    await catalog.runMaintenance()

    expect(await catalog.searchTitles('love you')).toEqual(['Love You', 'You Love Me'])
  })
})

describe('genres', () => {
  test('a genre alone lists only its videos', async () => {
    await catalog.saveTitles(['Dynamite'], 'k-pop')
    await catalog.saveTitles(['Pop Goes the Weasel #pop'], 'kids')
    await catalog.saveTitles(['Toxic'], 'pop')
    expect(await catalog.searchTitles(undefined, 'pop')).toEqual(['Toxic'])
  })

  test.each(['love', 'song love', 'love zzzz'])('a genre narrows the query "%s"', async query => {
    await catalog.saveTitles(['Love Song One'], 'pop')
    await catalog.saveTitles(['Love Song Two', 'Thunder'], 'rock')
    expect(await catalog.searchTitles(query, 'rock')).toEqual(['Love Song Two'])
  })

  test("a genre's name in a query matches titles only", async () => {
    await catalog.saveTitles(['Thunder', 'We Will Rock You'], 'rock')
    expect(await catalog.searchTitles('rock')).toEqual(['We Will Rock You'])
  })
})

describe('paging', () => {
  test('pages hold every match once, in rank order', async () => {
    const [demotedVideo] = await catalog.saveTitles(['Love You'])
    const reorderedVideos = await saveNumberedTitles(70, 'You Love')
    const phraseVideos = await saveNumberedTitles(70, 'Love You Love You')
    await recordFailures(demotedVideo)

    expect(await catalog.searchAllVideoIds({ q: 'love you' })).toEqual(
      listVideoIds([...phraseVideos, ...reorderedVideos, demotedVideo])
    )
  })

  test.each([{}, { genre: 'k-pop' }, { q: '사랑' }])('pages cover the query %j', async query => {
    const videos = await saveNumberedTitles(70, '사랑', 'k-pop')
    expect(await catalog.searchAllVideoIds(query)).toEqual(listVideoIds(videos))
  })

  test('a full last page has no cursor', async () => {
    const videos = await saveNumberedTitles(30, 'Song')
    expect(await catalog.search.searchVideos({ q: 'song' })).toMatchObject({
      videos,
      nextCursor: null
    })
  })

  test('an import between two pages repeats no result', async () => {
    const videos = await saveNumberedTitles(40, 'Song')
    const { nextCursor: cursor } = await catalog.search.searchVideos({ q: 'song' })
    await catalog.saveTitles(['Song'])
    expect(await catalog.searchAllVideoIds({ q: 'song', cursor })).toEqual(
      listVideoIds(videos.slice(30))
    )
  })

  test('pages equal a scan of all titles, for generated titles and queries', async () => {
    const wordArbitrary = fc.constantFrom(
      'a',
      'an',
      'and',
      'love',
      'lovely',
      'extraordinarily',
      '밤',
      '밤하늘'
    )
    const generateTexts = (maxLength, numRuns, seed) =>
      fc
        .sample(fc.array(wordArbitrary, { minLength: 1, maxLength }), { numRuns, seed })
        .map(words => words.join(' '))
    const videos = await catalog.saveTitles(generateTexts(8, 200, 1))

    for (const q of generateTexts(3, 30, 2)) {
      const terms = q.match(/\S+ ?/g)
      const expectedVideos = videos.filter(({ title }) =>
        terms.every(term => ` ${title} `.includes(` ${term}`))
      )
      expect((await catalog.searchAllVideoIds({ q })).sort(), q).toEqual(
        listVideoIds(expectedVideos)
      )
    }
  })
})
