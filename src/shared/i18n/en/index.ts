import { account } from './account'
import { common } from './common'
import { errors } from './errors'
import { phone } from './phone'
import { playlists } from './playlists'
import { premium } from './premium'
import { room } from './room'
import { screens } from './screens'
import { web } from './web'

/** The strings of the phone app and the web client. */
export const en = { account, common, errors, phone, playlists, premium, room, screens, web }
