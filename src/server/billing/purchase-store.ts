import { DataTypes, Op, type Model, type ModelStatic, type Sequelize } from 'sequelize'
import type { User } from '../../shared/protocol/accounts'
import { PURCHASE_KIND_BY_PRODUCT_ID, type PurchaseKind } from '../../shared/protocol/billing'
import { convertUser, defineUserModel } from '../auth/user-model'
import type { Clock } from '../clock'
import { generateId } from '../tokens'
import {
  computeExpiryTime,
  computeNextCheckTime,
  computeRetryTime,
  computeTier
} from './entitlement'
import type { PurchaseReference, PurchaseState, VerifiedPurchase } from './receipt-verifier'

const BATCH_SIZE = 500

export interface PurchaseRow extends PurchaseReference {
  id: string
  userId: string
  kind: PurchaseKind
  /** When the purchase stops granting Premium, by expiry or by refund. */
  expiresAt: Date | null
  verifiedAt: Date
  nextCheckAt: Date | null
}

function convertToDate(time: number | null): Date | null {
  return time === null ? null : new Date(time)
}

function convertState(
  state: PurchaseState,
  verifiedAt: number,
  storedExpiresAt: Date | null
): Pick<PurchaseRow, 'expiresAt' | 'verifiedAt' | 'nextCheckAt'> {
  // A purchase that has already ended keeps its end, so that its checks eventually stop.
  const expiresAt = computeExpiryTime(
    state,
    Math.min(verifiedAt, storedExpiresAt?.getTime() ?? Infinity)
  )
  return {
    expiresAt: convertToDate(expiresAt),
    verifiedAt: new Date(verifiedAt),
    nextCheckAt: convertToDate(computeNextCheckTime(expiresAt, verifiedAt))
  }
}

export class PurchaseStore {
  private readonly users: ReturnType<typeof defineUserModel>
  private readonly purchases: ModelStatic<Model<PurchaseRow> & PurchaseRow>

  constructor(
    private readonly sequelize: Sequelize,
    private readonly clock: Clock
  ) {
    this.users = defineUserModel(sequelize)
    this.purchases = sequelize.define('purchase', {
      id: { type: DataTypes.STRING, primaryKey: true },
      userId: DataTypes.STRING,
      store: DataTypes.STRING,
      isSandbox: DataTypes.BOOLEAN,
      transactionId: DataTypes.STRING,
      productId: DataTypes.STRING,
      kind: DataTypes.STRING,
      expiresAt: DataTypes.DATE(3),
      verifiedAt: DataTypes.DATE(3),
      nextCheckAt: DataTypes.DATE(3)
    })
  }

  /** `userId` owns the purchase only if it is new; a unique key decides between concurrent calls. */
  async findOrCreatePurchase(
    purchase: VerifiedPurchase,
    userId: string,
    verifiedAt: number
  ): Promise<PurchaseRow> {
    const { store, isSandbox, transactionId, productId } = purchase
    const where = { store, isSandbox, transactionId }
    const kind = PURCHASE_KIND_BY_PRODUCT_ID[productId]
    const stateFields = convertState(purchase, verifiedAt, null)
    const [row] = await this.purchases.findCreateFind({
      where,
      defaults: { ...where, ...stateFields, id: generateId(), userId, productId, kind }
    })
    return row
  }

  /** Ignores a `state` that was requested before the stored one. */
  async updatePurchase(
    { id, expiresAt }: PurchaseRow,
    state: PurchaseState,
    userId: string,
    verifiedAt: number
  ): Promise<void> {
    await this.purchases.update(
      { ...convertState(state, verifiedAt, expiresAt), userId },
      { where: { id, verifiedAt: { [Op.lte]: new Date(verifiedAt) } } }
    )
  }

  listDuePurchases(): Promise<PurchaseRow[]> {
    return this.purchases.findAll({
      where: { nextCheckAt: { [Op.lte]: new Date(this.clock.getTime()) } },
      order: ['nextCheckAt'],
      limit: BATCH_SIZE
    })
  }

  /** Schedules the retry of a due check. Returns false when another process already has. */
  async claimCheck({ id, expiresAt, nextCheckAt }: PurchaseRow): Promise<boolean> {
    const retryTime = computeRetryTime(expiresAt?.getTime() ?? null, this.clock.getTime())
    const [updatedCount] = await this.purchases.update(
      { nextCheckAt: convertToDate(retryTime) },
      { where: { id, nextCheckAt } }
    )
    return updatedCount === 1
  }

  async listLapsedUserIds(): Promise<string[]> {
    const rows = await this.users.findAll({
      attributes: ['id'],
      where: { premiumUntil: { [Op.lte]: new Date(this.clock.getTime()) } },
      limit: BATCH_SIZE
    })
    return rows.map(row => row.id)
  }

  /** Stores the tier that the user's purchases grant now. Returns null for a deleted user. */
  recomputeTier(userId: string): Promise<User | null> {
    return this.sequelize.transaction(async transaction => {
      const user = await this.users.findByPk(userId, { lock: true, transaction })
      if (!user) return null
      const purchases = await this.purchases.findAll({ where: { userId }, transaction })
      const time = this.clock.getTime()
      return convertUser(await user.update(computeTier(purchases, time), { transaction }), time)
    })
  }
}
