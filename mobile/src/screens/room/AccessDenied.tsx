import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { RootNavigation } from '../../navigation/routes'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { UserXIcon } from '../../ui/icons'
import { useAnnouncement } from '../../ui/useAnnouncement'

interface AccessDeniedProps {
  message: string
  rejoinCode: string | null
}

export function AccessDenied({ message, rejoinCode }: AccessDeniedProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation<RootNavigation>()
  useAnnouncement(message)
  return (
    <EmptyState icon={UserXIcon} message={message}>
      {!!rejoinCode && (
        <Button
          label={translate('room.rejoin')}
          onPress={() => navigation.replace('Join', { code: rejoinCode })}
        />
      )}
      <Button
        variant={rejoinCode ? 'plain' : 'primary'}
        label={translate('common.goHome')}
        onPress={navigation.popToTop}
      />
    </EmptyState>
  )
}
