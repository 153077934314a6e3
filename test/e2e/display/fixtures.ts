import { test as base } from '../support/display-fixtures'
import { workerServerFixtures } from '../support/worker-server'

export * from '../support/display-fixtures'

export const test = base.extend(workerServerFixtures)
