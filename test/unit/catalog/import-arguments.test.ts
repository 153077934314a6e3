import { expect, test } from 'vitest'
import {
  parseImportArguments,
  rejectNpmOptions
} from '../../../src/server/catalog/import/import-arguments'

const CHANNEL_ID = 'UCaaaaaaaaaaaaaaaaaaa_-a'

test.each([
  ['channel', CHANNEL_ID, CHANNEL_ID],
  ['channel', ` ${CHANNEL_ID}\r\n`, CHANNEL_ID],
  ['channel', `https://www.youtube.com/channel/${CHANNEL_ID}/videos`, CHANNEL_ID],
  ['channel', '@songs', '@songs'],
  ['channel', 'songs', '@songs'],
  ['channel', '“@songs”', '@songs'],
  ['channel', 'youtube.com/@songs?si=tracking', '@songs'],
  ['channel', 'https://m.youtube.com/@songs/videos', '@songs'],
  ['channel', 'https://www.youtube.com/@nh%E1%BA%A1c', '@nhạc'],
  ['channel', 'https://www.youtube.com/user/legacy', 'user/legacy'],
  ['playlist', 'PLa_b-1', 'PLa_b-1'],
  ['playlist', 'PLa_b-1&si=tracking', 'PLa_b-1'],
  ['playlist', 'https://www.youtube.com/playlist?list=PLa_b-1', 'PLa_b-1'],
  ['playlist', "'https://www.youtube.com/playlist?list=PLa_b-1'", 'PLa_b-1'],
  ['playlist', 'https://www.youtube.com/watch?v=aB3_dE6-gH9&list=PLa_b-1&index=3', 'PLa_b-1'],
  ['playlist', '<https://youtu.be/aB3_dE6-gH9?list=PLa_b-1>', 'PLa_b-1'],
  ['playlist', 'https://music.youtube.com/playlist?list=RDCLAK5uy_a', 'RDCLAK5uy_a'],
  ['query', '  nhạc   trẻ ', 'nhạc trẻ karaoke'],
  ['query', 'Karaoke rock', 'Karaoke rock']
])('reads --%s %j as %s', (kind, text, reference) => {
  expect(parseImportArguments([`--${kind}`, text]).sources).toEqual([
    { kind, reference, genre: null }
  ])
})

test.each(['k-pop', 'K-Pop', 'kpop', 'K pop'])('applies --genre %s to every source', genre => {
  const { sources } = parseImportArguments(['--channel=@one', '--playlist=PL1', '--genre', genre])
  expect(sources.map(source => source.genre)).toEqual(['k-pop', 'k-pop'])
})

test.each([
  [['--channel', 'https://www.youtube.com/c/Custom'], 'the handle is shown on the channel page'],
  [['--channel', 'Two Words'], '--channel "Two Words" must be a channel id'],
  [['--channel'], 'argument missing'],
  [['--playlist', 'https://youtu.be/aB3_dE6-gH9'], 'a URL with a list parameter'],
  [['--playlist', 'https://youtu.be/aB3_dE6-gH9?list=RDaB3_dE6-gH9'], 'is a YouTube Mix'],
  [['--query', 'a'], 'must have 2 to 100 characters'],
  [['--query', 'https://youtu.be/aB3_dE6-gH9'], 'no URL'],
  [['--query', 'two', 'words'], 'Put quotation marks around'],
  [['--query', 'song', '--genre', 'jazz'], '--genre "jazz" must be one of: pop, ballad'],
  [['--genre', 'pop'], '--genre needs --channel, --playlist or --query'],
  [['--chanel', '@songs'], "Unknown option '--chanel'"]
])('refuses %j with "%s"', (commandArguments, message) => {
  expect(() => parseImportArguments(commandArguments)).toThrow(message)
})

test('names the missing "--" when npm has consumed an option', () => {
  expect(() => rejectNpmOptions({ npm_config_channel: '@songs' })).toThrow(
    'npm run catalog:import -- --channel <value>'
  )
})
