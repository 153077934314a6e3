import { Router } from 'express'
import type { ServerConfig } from '../config'

const APP_LINK_PATHS = ['/join/*', '/pair/*', '/sign-in/*']

/** Serves the files with which iOS and Android open this origin's links in the phone app. */
export function createLinkAssociationRouter(config: ServerConfig): Router {
  const router = Router()
  if (config.APPLE_TEAM_ID) {
    const details = [
      {
        appIDs: [`${config.APPLE_TEAM_ID}.${config.APP_ID}`],
        components: APP_LINK_PATHS.map(path => ({ '/': path }))
      }
    ]
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details } })
    })
  }
  if (config.ANDROID_CERTIFICATE_FINGERPRINTS.length > 0) {
    const target = {
      namespace: 'android_app',
      package_name: config.APP_ID,
      sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS
    }
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }])
    })
  }
  return router
}
