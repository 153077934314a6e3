import { unescape } from 'node:querystring'
import { parseArgs } from 'node:util'
import { TEXT_LENGTHS } from '../../../shared/limits'
import { GENRES, type Genre } from '../../../shared/protocol/catalog'
import { normalizeText } from '../../../shared/protocol/validation'
import {
  appendKaraokeKeyword,
  containsLink,
  isValidSearchQuery
} from '../../../shared/search-query'
import type { Environment } from '../../config'
import { StartupError } from '../../startup-error'
import { findYoutubeUrl } from '../youtube/links'
import type { Source, SourceKind } from './source'

export const USAGE = `Usage: npm run catalog:import -- [options]
       node dist/server/import-catalog.js [options]

  --channel <id, @handle or URL>  Import a channel's uploads
  --playlist <id or URL>          Import a playlist
  --query <text>                  Import the first results of a YouTube search
  --genre <genre>                 Assign one of: ${GENRES.join(', ')}

The first three options can be repeated. With none, the default sources are imported.
Put quotation marks around a URL and around text that has spaces.`

const OPTIONS = {
  channel: { type: 'string', multiple: true },
  playlist: { type: 'string', multiple: true },
  query: { type: 'string', multiple: true },
  genre: { type: 'string' },
  help: { type: 'boolean', short: 'h' }
} as const

const CHANNEL_ID_PATTERN = /^UC[\w-]{22}$/
const HANDLE_PATTERN = /^@?([\p{L}\p{M}\p{N}_.·-]{1,100})$/u
const CHANNEL_PATH_PATTERN = /^\/(?:channel\/([\w-]+)|(@[^/]+|user\/[^/]+))/
const PLAYLIST_ID_PATTERN = /^[\w-]{2,100}$/
/** `RDCLAK` ids are YouTube Music's fixed playlists. */
const MIX_ID_PATTERN = /^RD(?!CLAK)/
/** Quotation marks that the shell kept, and the brackets that mail clients put around a URL. */
const ENCLOSING_CHARACTERS = /^['"‘“<](.*)['"’”>]$/

function parseChannel(text: string): string {
  if (CHANNEL_ID_PATTERN.test(text)) return text
  const handle = text.match(HANDLE_PATTERN)?.[1]
  if (handle) return `@${handle}`
  const pathMatch = unescape(findYoutubeUrl(text)?.pathname ?? '').match(CHANNEL_PATH_PATTERN)
  const reference = pathMatch?.[1] ?? pathMatch?.[2]
  if (reference) return reference
  throw new StartupError(
    `--channel "${text}" must be a channel id, an @handle, or a /channel/, /@handle or /user/ URL. ` +
      'The Data API cannot resolve other URLs; the handle is shown on the channel page.'
  )
}

function parsePlaylist(text: string): string {
  const playlistId = findYoutubeUrl(text)?.searchParams.get('list') ?? text.split('&')[0]
  if (playlistId?.match(MIX_ID_PATTERN)) {
    throw new StartupError(
      `--playlist "${text}" is a YouTube Mix, which has no fixed list of videos.`
    )
  }
  if (playlistId && PLAYLIST_ID_PATTERN.test(playlistId)) return playlistId
  throw new StartupError(
    `--playlist "${text}" must be a playlist id or a URL with a list parameter.`
  )
}

function parseQuery(text: string): string {
  if (isValidSearchQuery(text) && !containsLink(text)) return appendKaraokeKeyword(text)
  const { min, max } = TEXT_LENGTHS.searchQuery
  throw new StartupError(`--query "${text}" must have ${min} to ${max} characters and no URL.`)
}

function parseGenre(text: string): Genre {
  const name = text.toLowerCase().replace(/[\s-]/g, '')
  const genre = GENRES.find(candidate => candidate.replace('-', '') === name)
  if (!genre) throw new StartupError(`--genre "${text}" must be one of: ${GENRES.join(', ')}.`)
  return genre
}

const REFERENCE_PARSERS: [SourceKind, (text: string) => string][] = [
  ['channel', parseChannel],
  ['playlist', parsePlaylist],
  ['query', parseQuery]
]

type OptionValues = Partial<Record<SourceKind, string[]> & { genre: string; help: boolean }>

function parseOptions(commandArguments: string[]): OptionValues {
  try {
    return parseArgs({ args: commandArguments, options: OPTIONS }).values
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n\n${USAGE}`)
  }
}

/**
 * npm turns an option that precedes `--` into an environment variable. Ignoring it would spend the
 * day's quota on the default sources.
 */
export function rejectNpmOptions(environment: Environment): void {
  const name = Object.keys(OPTIONS).find(option => environment[`npm_config_${option}`])
  if (!name) return
  throw new StartupError(
    `npm did not forward --${name}. Put "--" before it: npm run catalog:import -- --${name} <value>`
  )
}

/** Empty `sources` selects the default sources. Throws a `StartupError` for an invalid argument. */
export function parseImportArguments(commandArguments: string[]): {
  isHelpRequested: boolean
  sources: Source[]
} {
  const values = parseOptions(commandArguments)
  const genre = values.genre === undefined ? null : parseGenre(values.genre)
  const sources = REFERENCE_PARSERS.flatMap(([kind, parseReference]) =>
    (values[kind] ?? []).map(text => ({
      kind,
      reference: parseReference(normalizeText(text).replace(ENCLOSING_CHARACTERS, '$1')),
      genre
    }))
  )
  if (genre && sources.length === 0) {
    throw new StartupError('--genre needs --channel, --playlist or --query.')
  }
  return { isHelpRequested: values.help ?? false, sources }
}
