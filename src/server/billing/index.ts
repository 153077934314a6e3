import type { ServerContext } from '../context'
import type { BillingContext, BillingDependencies } from './billing-context'
import { createBillingJob } from './billing-job'
import { addBillingRoutes } from './billing-routes'
import { PurchaseStore } from './purchase-store'

export function mountBilling(
  serverContext: ServerContext,
  dependencies: BillingDependencies
): void {
  const purchases = new PurchaseStore(serverContext.sequelize, serverContext.clock)
  const context: BillingContext = { ...serverContext, ...dependencies, purchases }
  addBillingRoutes(context)
  context.scheduler.scheduleJob(createBillingJob(context))
}
