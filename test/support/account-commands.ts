import type { AppDependencies } from '../../src/server/app'
import { createIdentityVerifier } from '../../src/server/auth/identity-verifier'
import { systemClock } from '../../src/server/clock'
import { FakeIdentityProviders } from '../fakes/fake-identity-providers'
import { FakeReceiptVerifier } from '../fakes/fake-receipt-verifier'
import type { TestServer } from './test-server'

/** `dependencies` is the object that `server` was started with; a restart applies its changes. */
export function createAccountCommands(server: TestServer, dependencies: Partial<AppDependencies>) {
  const receiptVerifier = new FakeReceiptVerifier()
  let providers: FakeIdentityProviders

  return {
    /** Gives the server both stores and both sign-in providers. */
    async configurePlatformServices() {
      providers = new FakeIdentityProviders()
      dependencies.receiptVerifier = receiptVerifier
      dependencies.identityVerifier = createIdentityVerifier(
        providers.config,
        systemClock,
        providers.fetchResource
      )
      await server.restart()
    },
    setStoreReachable(isReachable: boolean) {
      receiptVerifier.isReachable = isReachable
    },
    signIdentityToken(provider: 'apple' | 'google', claims: object) {
      return providers.signClaims(provider, providers.createClaims(provider, claims))
    }
  }
}
