import type { TFunction } from 'i18next'
import { errors } from '../../shared/i18n/en/errors'
import { RefusalError } from '../../shared/protocol/errors'

/** Returns the text of a thrown `error`. A code from a newer server shows the server's message. */
export function translateError(translate: TFunction, error: unknown): string {
  if (!(error instanceof RefusalError)) return translate('errors.internalError')
  const { code, message, params } = error.protocolError
  if (!Object.keys(errors).includes(code)) return message
  return translate(`errors.${code}`, { defaultValue: message, replace: params })
}
