import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword
} from 'react-native-keychain'
import type { TokenStorage } from '../../../src/client/platform'

const service = 'app.songround.session'

export const keychainTokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service })
    return credentials ? credentials.password : null
  },
  async writeToken(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    await setGenericPassword('session', token, { service, accessible })
  },
  async deleteToken() {
    await resetGenericPassword({ service })
  }
}
