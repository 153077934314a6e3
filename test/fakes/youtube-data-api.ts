import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { pick } from 'es-toolkit'
import {
  API_FAILURES,
  createErrorBody,
  createPlaylistItemResource,
  createSearchResource,
  createVideoResource,
  type ApiFailure,
  type YoutubeVideo
} from './youtube-data-api-resources'

export const FAKE_API_KEY = 'fake-youtube-api-key'
const MAX_RESULT_COUNT = 50

export interface ApiRequest {
  /** `channels`, `playlistItems`, `search` or `videos`. */
  resource: string
  params: Record<string, string>
}

interface Channel {
  channelId: string
  handle?: string
  username?: string
}

/** `timeout` never answers, `reset` closes the connection, and `html` answers 200 with a page. */
type Fault = ApiFailure | 'timeout' | 'reset' | 'html' | undefined | void

function getUploadsPlaylistId(channelId: string) {
  return channelId.replace(/^UC/, 'UU')
}

/** The four list methods of the YouTube Data API v3, on a loopback port. */
export class FakeYoutubeDataApi {
  /** Deleting an entry makes the video private: playlists keep its id and `videos.list` omits it. */
  readonly videos = new Map<string, YoutubeVideo>()
  readonly playlists = new Map<string, string[]>()
  requests: ApiRequest[] = []
  /** Caps every page below `maxResults`. */
  pageSize = MAX_RESULT_COUNT
  /** Runs before each response. It can delay the response, or return a fault to send instead. */
  interceptRequest: (request: ApiRequest) => Fault | Promise<Fault> = () => {}
  private channels: Channel[] = []
  private readonly server = createServer((request, response) => {
    void this.handleRequest(new URL(request.url ?? '', this.url), response)
  })

  get url() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/youtube/v3`
  }

  /** The variables that point a server or an import at this fake. */
  get environment() {
    return { YOUTUBE_API_URL: this.url, YOUTUBE_API_KEY: FAKE_API_KEY }
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening')
    return this
  }

  async close() {
    this.server.close().closeAllConnections()
    await once(this.server, 'close')
  }

  reset() {
    this.videos.clear()
    this.playlists.clear()
    this.channels = []
    this.requests = []
    this.pageSize = MAX_RESULT_COUNT
    this.interceptRequest = () => {}
  }

  addVideos(videos: YoutubeVideo[]) {
    for (const video of videos) this.videos.set(video.videoId, video)
  }

  /** Puts `videos` at the start of the playlist, where new uploads appear. */
  addPlaylist(playlistId: string, videos: YoutubeVideo[]) {
    this.addVideos(videos)
    const videoIds = videos.map(video => video.videoId)
    this.playlists.set(playlistId, [...videoIds, ...(this.playlists.get(playlistId) ?? [])])
  }

  addChannel(channel: Channel, uploads: YoutubeVideo[]) {
    this.channels.push(channel)
    this.addUploads(channel.channelId, uploads)
  }

  addUploads(channelId: string, uploads: YoutubeVideo[]) {
    this.addPlaylist(getUploadsPlaylistId(channelId), uploads)
  }

  /** Answers the next requests with `faults`, in order. `undefined` lets a request succeed. */
  failNextRequests(...faults: Fault[]) {
    this.interceptRequest = () => faults.shift()
  }

  listRequests(resource: string) {
    return this.requests.filter(request => request.resource === resource)
  }

  private async handleRequest(url: URL, response: ServerResponse) {
    const request = {
      resource: url.pathname.replace('/youtube/v3/', ''),
      params: Object.fromEntries(url.searchParams)
    }
    this.requests.push(request)
    const result = (await this.interceptRequest(request)) ?? this.listResources(request)
    if (result === 'timeout') return
    if (result === 'reset') return response.destroy()
    if (result === 'html') return response.setHeader('Content-Type', 'text/html').end('<p>Hi</p>')
    response
      .writeHead('status' in result ? result.status : 200, { 'Content-Type': 'application/json' })
      .end(JSON.stringify('status' in result ? createErrorBody(result) : result))
  }

  private listResources({ resource, params }: ApiRequest) {
    if (params.key !== FAKE_API_KEY) return API_FAILURES.keyInvalid
    if (!params.part) return API_FAILURES.invalidParameter
    if (resource === 'channels') return this.listChannels(params)
    if (resource === 'videos') return this.listVideos(params)
    if (resource === 'search') return this.searchVideos(params)
    if (resource !== 'playlistItems') return API_FAILURES.invalidParameter
    const videoIds = this.playlists.get(params.playlistId)
    return videoIds
      ? this.createPage(videoIds, params, createPlaylistItemResource)
      : API_FAILURES.playlistNotFound
  }

  /** The real method omits `items` when no channel matches. */
  private listChannels({ id, forHandle, forUsername }: ApiRequest['params']) {
    const channel = this.channels.find(({ channelId, handle, username }) => {
      if (id) return channelId === id
      return forHandle ? handle === forHandle : username === forUsername
    })
    if (!channel) return {}
    const relatedPlaylists = { uploads: getUploadsPlaylistId(channel.channelId) }
    return { items: [{ id: channel.channelId, contentDetails: { relatedPlaylists } }] }
  }

  private listVideos(params: ApiRequest['params']) {
    const videoIds = params.id.split(',')
    if (videoIds.length > MAX_RESULT_COUNT) return API_FAILURES.invalidParameter
    const fields = ['id', ...params.part.split(',')]
    const videos = videoIds.flatMap(videoId => this.videos.get(videoId) ?? [])
    return {
      items: videos.map(video =>
        pick<Record<string, unknown>, string>(createVideoResource(video), fields)
      )
    }
  }

  private searchVideos(params: ApiRequest['params']) {
    const words = params.q.toLowerCase().split(' ')
    const matches = [...this.videos.values()].filter(({ title }) =>
      words.every(word => title.toLowerCase().includes(word))
    )
    return this.createPage(matches, params, createSearchResource)
  }

  private createPage<Item>(
    items: Item[],
    params: ApiRequest['params'],
    createResource: (item: Item) => object
  ) {
    const offset =
      params.pageToken === undefined ? '0' : params.pageToken.match(/^offset-(\d+)$/)?.[1]
    if (!offset) return API_FAILURES.invalidPageToken
    const endIndex = Number(offset) + Math.min(Number(params.maxResults ?? 5), this.pageSize)
    return {
      items: items.slice(Number(offset), endIndex).map(createResource),
      nextPageToken: endIndex < items.length ? `offset-${endIndex}` : undefined
    }
  }
}

export function startFakeYoutubeDataApi() {
  return new FakeYoutubeDataApi().start()
}
