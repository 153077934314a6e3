import { beforeEach, describe, expect, test } from 'vitest'
import { setUpCatalog } from './catalog-fixture'

const catalog = setUpCatalog()
const TITLES = {
  dapMo: 'Karaoke Đắp Mộ Cuộc Tình | Tone Nam',
  emOi: 'Em Ơi Lên Phố (Karaoke)',
  decomposed: 'Duyên Phận'.normalize('NFD'),
  dontStop: "Queen - Don't Stop Me Now (Karaoke Version)",
  theWho: 'The Who - My Generation',
  korean: '[노래방] 사랑은 늘 도망가 - 임영웅',
  fullWidth: 'ＹＥＳＴＥＲＤＡＹ',
  acdc: 'AC/DC - Back In Black',
  ymca: 'Y.M.C.A. - Village People',
  cyrillic: 'Кино - Группа крови',
  percent: '100% Pure Love'
}

beforeEach(() => catalog.saveTitles(Object.values(TITLES)))

async function searchPage(q: string) {
  const { videos, isApproximate } = await catalog.search.searchVideos({ q })
  return { titles: videos.map(video => video.title), isApproximate }
}

describe('exact matches', () => {
  test.each([
    ['dap mo cuoc tinh', TITLES.dapMo],
    ['ĐẮP MỘ CUỘC TÌNH', TITLES.dapMo],
    ['Đắp Mộ Cuộc Tình'.normalize('NFD'), TITLES.dapMo],
    ['tinh cuoc mo dap', TITLES.dapMo],
    ['dap mo cu', TITLES.dapMo],
    ['duyên phận', TITLES.decomposed],
    ['em oi', TITLES.emOi],
    ['dont stop', TITLES.dontStop],
    ['don’t stop', TITLES.dontStop],
    ['don t stop', TITLES.dontStop],
    ['ｄｏｎｔ　ｓｔｏｐ', TITLES.dontStop],
    ['stop, queen!', TITLES.dontStop],
    ['now que', TITLES.dontStop],
    ['the who', TITLES.theWho],
    ['yesterday', TITLES.fullWidth],
    ['사랑은 늘 도망가', TITLES.korean],
    ['사랑은늘도망가', TITLES.korean],
    ['임영웅 사랑', TITLES.korean],
    ['임영웅'.normalize('NFD'), TITLES.korean],
    ['acdc back', TITLES.acdc],
    ['ac dc', TITLES.acdc],
    ['ymca', TITLES.ymca],
    ['ГРУППА', TITLES.cyrillic]
  ])('"%s" finds "%s"', async (query, title) => {
    expect(await searchPage(query)).toEqual({ titles: [title], isApproximate: false })
  })

  test('every title finds itself', async () => {
    for (const title of Object.values(TITLES)) {
      expect(await searchPage(title)).toEqual({ titles: [title], isApproximate: false })
    }
  })

  test('a word does not match inside another word', async () => {
    expect(await catalog.searchTitles('eneration')).toEqual([])
  })
})

describe('the word "karaoke"', () => {
  test.each(['the who karaoke', 'KARAOKE the who', 'the wh karaoke', 'the who kara karaoke'])(
    'is optional in "%s"',
    async query => {
      expect(await searchPage(query)).toEqual({ titles: [TITLES.theWho], isApproximate: false })
    }
  )

  test('lists the catalogue when it is the only word', async () => {
    expect(await catalog.searchTitles('karaoke')).toEqual(Object.values(TITLES))
  })
})

describe('search operators', () => {
  test.each([
    '+queen -stop',
    '"queen" (stop)',
    'queen* ~stop',
    'queen | stop',
    '<queen >stop @',
    'queen%stop_',
    "queen'; -- stop\\",
    ':queen $stop ?'
  ])('are plain text in %s', async query => {
    expect(await searchPage(query)).toEqual({ titles: [TITLES.dontStop], isApproximate: false })
  })

  test.each(['%%', '__', '** karaoke', '🎤🎤'])('match nothing in %s', async query => {
    expect(await searchPage(query)).toEqual({ titles: [], isApproximate: false })
  })
})

describe('closest matches', () => {
  test.each([
    ['dont stop me now freddie', TITLES.dontStop],
    ['my generashun', TITLES.theWho],
    ['yesterdya', TITLES.fullWidth],
    ['yester day', TITLES.fullWidth],
    ['dap mo cuoc tihn', TITLES.dapMo]
  ])('"%s" shows "%s" first', async (query, title) => {
    const { titles, isApproximate } = await searchPage(query)
    expect([titles[0], isApproximate]).toEqual([title, true])
  })

  test('a title with more of the words ranks higher', async () => {
    expect(await catalog.searchTitles('queen back black')).toEqual([TITLES.acdc, TITLES.dontStop])
  })

  test('a query that shares no word with a title finds nothing', async () => {
    expect(await searchPage('zzzz qqqq')).toEqual({ titles: [], isApproximate: false })
  })
})
