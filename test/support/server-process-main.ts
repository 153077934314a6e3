import type { FakeVideo } from '../../dev/catalog/fake-videos'
import { createAccountCommands } from './account-commands'
import { TEST_CAST_APP_ID } from './cast-app-id'
import { startTestServer } from './test-server'

const dependencies = {}
const server = await startTestServer({
  dependencies,
  environment: { CAST_APP_ID: TEST_CAST_APP_ID }
})

const commands = {
  ...createAccountCommands(server, dependencies),
  async stopServer() {
    await server.app.close()
  },
  async startServer() {
    const clockOffsetMs = server.app.clock.getTime() - Date.now()
    await server.start()
    server.app.clock.advanceTime(clockOffsetMs)
  },
  listMail: (recipient?: string) => server.app.mailInbox.listMessages(recipient),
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
