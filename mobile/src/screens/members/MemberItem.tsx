import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { MemberRow } from '../../../../src/client/members/useMembers'
import { Avatar } from '../../ui/Avatar'
import { Badge } from '../../ui/Badge'
import { IconButton } from '../../ui/IconButton'
import { EllipsisIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { colors } from '../../ui/theme'

interface MemberItemProps {
  row: MemberRow
  isDisabled: boolean
  style?: StyleProp<ViewStyle>
}

export const MemberItem = memo(function MemberItem({
  row,
  isDisabled,
  style
}: MemberItemProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { id: userId, name } = row
  const trailing = (
    <>
      {row.isOwn && <Badge label={translate('common.you')} color={colors.accent} />}
      {row.actions.length > 0 && (
        <IconButton
          icon={EllipsisIcon}
          label={translate('room.members.actionsFor', { name })}
          disabled={isDisabled}
          onPress={() => navigation.navigate('MemberMenu', { userId })}
        />
      )}
    </>
  )
  return (
    <View role="listitem" style={style}>
      <ListRow
        title={name}
        description={row.roleLabel}
        leading={<Avatar name={name} color={row.color} />}
        trailing={trailing}
      />
    </View>
  )
})
