import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { memoize } from 'es-toolkit'
import type { Rolldown } from 'vite'
import type { ServerContext } from '../src/server/context'

export const FAKE_PLAYER_SCRIPT_URL = '/dev/player/iframe-api.js'

const PLAYER_DIRECTORY = fileURLToPath(new URL('player', import.meta.url))
const SAMPLE_RATE = 8000

interface PlayerFile {
  contentType: string
  readBody(): Promise<string | Buffer>
}

const bundleScript = memoize(async (name: string): Promise<string> => {
  // Imported on demand, because most servers that tests start never serve the player.
  const { build } = await import('vite')
  const [bundle] = (await build({
    configFile: false,
    root: PLAYER_DIRECTORY,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      target: 'es2015',
      lib: { entry: `${name}.ts`, name: 'fakePlayer', formats: ['iife'] }
    }
  })) as [Rolldown.RolldownOutput]
  return bundle.output[0].code
})

/** One second of silence as 8-bit mono PCM. */
function createSilentWave(): Buffer {
  const header = Buffer.alloc(44)
  header.write('RIFF', 0)
  header.writeUInt32LE(36 + SAMPLE_RATE, 4)
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16) // format chunk size
  header.writeUInt16LE(1, 20) // PCM
  header.writeUInt16LE(1, 22) // channel count
  header.writeUInt32LE(SAMPLE_RATE, 24)
  header.writeUInt32LE(SAMPLE_RATE, 28) // bytes per second
  header.writeUInt16LE(1, 32) // bytes per sample
  header.writeUInt16LE(8, 34) // bits per sample
  header.write('data', 36)
  header.writeUInt32LE(SAMPLE_RATE, 40)
  return Buffer.concat([header, Buffer.alloc(SAMPLE_RATE, 128)])
}

/** The stand-in for the YouTube IFrame API and the page inside its iframe, by URL path. */
export const FAKE_PLAYER_FILES: Record<string, PlayerFile> = {
  [FAKE_PLAYER_SCRIPT_URL]: {
    contentType: 'text/javascript',
    readBody: () => bundleScript('iframe-api')
  },
  '/dev/player/embed.js': { contentType: 'text/javascript', readBody: () => bundleScript('embed') },
  '/dev/player/embed.html': {
    contentType: 'text/html',
    readBody: () => readFile(`${PLAYER_DIRECTORY}/embed.html`)
  },
  '/dev/player/silence.wav': { contentType: 'audio/wav', readBody: async () => createSilentWave() }
}

export function addPlayerRoutes({ api }: ServerContext): void {
  for (const [path, { contentType, readBody }] of Object.entries(FAKE_PLAYER_FILES)) {
    api.expressRouter.get(path, async (_request, response) => {
      response.type(contentType).send(await readBody())
    })
  }
}
