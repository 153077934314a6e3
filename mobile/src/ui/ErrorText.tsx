import type { ReactElement } from 'react'
import { Text } from './Text'
import { colors } from './theme'
import { useAnnouncement } from './useAnnouncement'

/** The error beside a field or a form's button. Renders nothing without a `message`. */
export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Text role="alert" variant="smallLabel" color={colors.danger}>
      {message}
    </Text>
  )
}
