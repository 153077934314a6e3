import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import type { Account } from '../../../../src/client/account/useAccount'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { Avatar } from '../../ui/Avatar'
import { IconButton } from '../../ui/IconButton'
import { ChevronRightIcon, CrownIcon, PencilIcon } from '../../ui/icons'
import { IconTile } from '../../ui/IconTile'
import { ListRow } from '../../ui/ListRow'
import { RowGroup } from '../../ui/RowGroup'
import { colors } from '../../ui/theme'

export function ProfileCard({ account }: { account: Account }): ReactElement | null {
  const translate = useTranslate()
  const navigation = useNavigation()
  if (!account.user) return null
  const { displayName } = account.user
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={displayName} color={colors.accent} />}
        title={displayName}
        description={account.identityLabel}
        trailing={
          <IconButton
            icon={PencilIcon}
            variant="filled"
            label={translate('account.changeName')}
            onPress={() => navigation.navigate('DisplayName')}
          />
        }
      />
      <ListRow
        leading={<IconTile icon={CrownIcon} />}
        title={translate('common.premium')}
        description={account.tierDescription}
        trailing={<ChevronRightIcon color={colors.textSecondary} size={20} />}
        onPress={() => navigation.navigate('Upgrade')}
      />
    </RowGroup>
  )
}
