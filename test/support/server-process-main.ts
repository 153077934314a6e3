import type { FakeVideo } from '../../dev/catalog/fake-videos'
import { startTestServer } from './test-server'

const server = await startTestServer()

const commands = {
  restartServer: () => server.restart(),
  listMail: () => server.app.mailInbox.messages,
  addVideos: (videos: FakeVideo[]) => server.app.fakeVideoSearch.addVideos(videos),
  addLiveVideos: (videos: FakeVideo[]) => server.app.fakeVideoSearch.addLiveVideos(videos),
  configureSearch(settings: { isReachable?: boolean; pageSize?: number }) {
    Object.assign(server.app.fakeVideoSearch, settings)
  }
}
export type ServerCommands = typeof commands

process.on('message', async ({ name, parameters }) => {
  process.send({ result: await commands[name](...parameters) })
})
// The channel also closes when the parent is killed, so no server or database outlives a run.
process.on('disconnect', async () => {
  await server.close()
  process.exit()
})
process.send({ result: server.url })
