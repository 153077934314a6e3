import type { Server as HttpServer } from 'node:http'
import type { ServerContext } from '../context'
import { createDisplayCleanupJob } from '../displays/display-cleanup-job'
import { DisplayPresence } from '../displays/display-presence'
import { addDisplayRoutes } from '../displays/display-routes'
import { TvStatePublisher } from '../displays/tv-state-publisher'
import { createAccessAuditJob } from '../realtime/access-audit-job'
import { getActorChannel, getSessionChannel } from '../realtime/channels'
import { createHandshakeMiddleware } from '../realtime/handshake'
import { serveRequests } from '../realtime/request-dispatcher'
import { createSocketServer } from '../realtime/socket-server'
import { TaskTracker } from '../realtime/task-tracker'
import { createUpdatePublisher } from '../realtime/update-publisher'
import { AttemptLimiter } from './attempt-limiter'
import { CommandRunner } from './command-runner'
import { createDeadlineJob } from './deadline-job'
import type { RoomContext } from './room-context'
import { addRoomRoutes } from './room-routes'
import { createRoomService, type RoomService } from './room-service'

type RoomDependencies = Pick<RoomContext, 'roomStore' | 'videoSearch' | 'playlists'> & {
  httpServer: HttpServer
}

/** Adds the routes, the socket server and the periodic jobs of rooms and displays. */
export async function mountRooms(
  serverContext: ServerContext,
  { httpServer, roomStore, videoSearch, playlists }: RoomDependencies
): Promise<RoomService> {
  const { clock, logger, rateLimits, scheduler } = serverContext
  const { io, closeConnections } = await createSocketServer(serverContext, httpServer)
  const tasks = new TaskTracker(logger)
  const tvStates = new TvStatePublisher(io, roomStore.displays, clock)
  const runner = new CommandRunner(roomStore, clock, createUpdatePublisher(io, tvStates, tasks))
  const attempts = new AttemptLimiter(rateLimits)
  const context: RoomContext = {
    ...serverContext,
    io,
    roomStore,
    runner,
    tvStates,
    attempts,
    tasks,
    videoSearch,
    playlists
  }
  const displayPresence = new DisplayPresence(context)

  io.use(createHandshakeMiddleware(context))
  io.on('connection', socket => {
    const { actor, tokenHash } = socket.data
    void socket.join([getActorChannel(actor), getSessionChannel(tokenHash)])
    if (actor.kind === 'display') displayPresence.trackSocket(socket)
    serveRequests(context, socket)
  })
  addRoomRoutes(context)
  addDisplayRoutes(context)
  scheduler.scheduleJob(createDeadlineJob(context, displayPresence))
  scheduler.scheduleJob(createDisplayCleanupJob(context))
  scheduler.scheduleJob(createAccessAuditJob(context))

  return {
    ...createRoomService(context),
    async close() {
      await tasks.drainTasks()
      await closeConnections()
      // Closing a display's socket starts the command that marks it offline.
      await tasks.drainTasks()
    }
  }
}
