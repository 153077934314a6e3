import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { HostSettings } from '../../../../src/client/settings/useHostSettings'
import { RowGroup } from '../../ui/RowGroup'
import { Text } from '../../ui/Text'
import { commonStyles } from '../../ui/theme'
import { MemberItem } from '../members/MemberItem'

export function ModeratorList({ settings }: { settings: HostSettings }): ReactElement {
  const translate = useTranslate()
  const { moderatorRows, isDisabled } = settings
  return (
    <RowGroup>
      {moderatorRows.map(row => (
        <MemberItem key={row.id} row={row} isDisabled={isDisabled} />
      ))}
      {moderatorRows.length === 0 && (
        <View style={commonStyles.cardContent}>
          <Text variant="small">{translate('room.settings.noModerators')}</Text>
        </View>
      )}
    </RowGroup>
  )
}
