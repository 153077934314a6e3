import { expect, test } from 'vitest'
import { parseVideoLink } from '../../../src/server/catalog/youtube/links'
import { containsLink } from '../../../src/shared/search-query'

const VIDEO_ID = 'aB3_dE6-gH9'

test.each([
  `https://www.youtube.com/watch?v=${VIDEO_ID}`,
  `http://youtube.com/watch?feature=share&v=${VIDEO_ID}&list=PL1&index=2&t=42s`,
  `https://www.youtube.com/watch?app=desktop&amp;v=${VIDEO_ID}`,
  `https://m.youtube.com/watch?v=${VIDEO_ID}#t=1m`,
  `https://music.youtube.com/watch?v=${VIDEO_ID}&si=tracking`,
  `www.youtube.com/watch?v=${VIDEO_ID}`,
  `Youtube.com/watch?v=${VIDEO_ID}`,
  `HTTPS://WWW.YOUTUBE.COM/watch?v=${VIDEO_ID}`,
  `https://youtu.be/${VIDEO_ID}?si=tracking&t=10`,
  `youtu.be/${VIDEO_ID}/`,
  `https://www.youtube.com/embed/${VIDEO_ID}?rel=0`,
  `https://www.youtube-nocookie.com/embed/${VIDEO_ID}`,
  `https://youtube.com/shorts/${VIDEO_ID}?feature=share`,
  `https://www.youtube.com/live/${VIDEO_ID}`,
  `https://www.youtube.com/v/${VIDEO_ID}`,
  `https://www.youtube.com/e/${VIDEO_ID}`,
  `https://www.youtube.com/watch/${VIDEO_ID}`,
  `https://www.youtube.com/attribution_link?a=1&u=%2Fwatch%3Fv%3D${VIDEO_ID}%26feature%3Dshare`,
  `vnd.youtube:${VIDEO_ID}`,
  `vnd.youtube://${VIDEO_ID}`,
  `Watch "Song" on YouTube: https://youtu.be/${VIDEO_ID}.`,
  `(https://www.youtube.com/watch?v=${VIDEO_ID})`,
  `<iframe src="https://www.youtube.com/embed/${VIDEO_ID}"></iframe>`,
  `https://youtu.be/${VIDEO_ID} karaoke`,
  `previous queryhttps://youtu.be/${VIDEO_ID}`
])('reads the video id from %s', text => {
  expect(containsLink(text)).toBe(true)
  expect(parseVideoLink(text)).toBe(VIDEO_ID)
})

test.each([
  'https://',
  'https://www.youtube.com/',
  'https://www.youtube.com/playlist?list=PL1',
  'https://www.youtube.com/@elevenchars',
  'https://www.youtube.com/embed/videoseries?list=PL1',
  'https://www.youtube.com/attribution_link',
  'https://youtu.be/short',
  `https://youtu.be/${VIDEO_ID}extra`,
  `https://video.example/watch?v=${VIDEO_ID}`,
  `https://youtube.com.video.example/watch?v=${VIDEO_ID}`
])('refuses %s', text => {
  expect(() => parseVideoLink(text)).toThrow('This link does not lead to a YouTube video')
})
