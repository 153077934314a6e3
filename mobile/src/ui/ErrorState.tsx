import type { ReactElement } from 'react'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { CircleAlertIcon } from './icons'
import { useAnnouncement } from './useAnnouncement'

interface ErrorStateProps {
  message: string
  /** Omit it when a retry cannot help. */
  onRetry?: () => void
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const translate = useTranslate()
  useAnnouncement(message)
  return (
    <EmptyState icon={CircleAlertIcon} message={message}>
      {onRetry && (
        <Button variant="tinted" isCompact label={translate('common.retry')} onPress={onRetry} />
      )}
    </EmptyState>
  )
}
