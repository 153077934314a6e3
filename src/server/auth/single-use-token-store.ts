import { DataTypes, Op, type Model, type ModelStatic, type Sequelize } from 'sequelize'
import { SIGN_IN_TOKEN_LIFETIME_MS } from '../../shared/limits'
import type { Clock } from '../clock'
import { generateToken, hashToken } from '../tokens'

interface PayloadByPurpose {
  signInLink: { email: string; displayName?: string; returnPath?: string }
  appleNonce: Record<string, never>
}
type TokenPurpose = keyof PayloadByPurpose

interface TokenRow {
  tokenHash: string
  purpose: TokenPurpose
  payloadJson: string
  expiresAt: Date
}

export class SingleUseTokenStore {
  private readonly tokens: ModelStatic<Model<TokenRow> & TokenRow>

  constructor(
    sequelize: Sequelize,
    private readonly clock: Clock
  ) {
    this.tokens = sequelize.define('single_use_token', {
      tokenHash: { type: DataTypes.STRING, primaryKey: true },
      purpose: DataTypes.STRING,
      payloadJson: DataTypes.TEXT,
      expiresAt: DataTypes.DATE(3)
    })
  }

  async createToken<Purpose extends TokenPurpose>(
    purpose: Purpose,
    payload: PayloadByPurpose[Purpose]
  ): Promise<string> {
    const token = generateToken()
    await this.tokens.create({
      tokenHash: hashToken(token),
      purpose,
      payloadJson: JSON.stringify(payload),
      expiresAt: new Date(this.clock.getTime() + SIGN_IN_TOKEN_LIFETIME_MS)
    })
    return token
  }

  /** Returns the payload to the one caller that deletes the unexpired row, and null to any other. */
  async consumeToken<Purpose extends TokenPurpose>(
    purpose: Purpose,
    token: string
  ): Promise<PayloadByPurpose[Purpose] | null> {
    const tokenHash = hashToken(token)
    const row = await this.tokens.findOne({ where: { tokenHash, purpose } })
    if (!row || row.expiresAt.getTime() <= this.clock.getTime()) return null
    const deletedCount = await this.tokens.destroy({ where: { tokenHash } })
    return deletedCount === 1 ? JSON.parse(row.payloadJson) : null
  }

  async deleteExpiredTokens(): Promise<void> {
    await this.tokens.destroy({
      where: { expiresAt: { [Op.lte]: new Date(this.clock.getTime()) } }
    })
  }
}
