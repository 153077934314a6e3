import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useSessionActions } from '../../../../src/client/account/useSessionActions'
import type { RootNavigation } from '../../navigation/routes'
import { LogOutIcon, TrashIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { RowGroup } from '../../ui/RowGroup'
import { colors } from '../../ui/theme'

export function SessionCard(): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const { signOutButton, deleteButton } = useSessionActions({
    onSessionEnded: () => navigation.popTo('Home')
  })
  return (
    <RowGroup>
      {signOutButton && (
        <ListRow
          icon={LogOutIcon}
          title={signOutButton.label}
          disabled={signOutButton.isDisabled}
          onPress={signOutButton.onSelect}
        />
      )}
      <ListRow
        icon={TrashIcon}
        color={colors.danger}
        title={deleteButton.label}
        disabled={deleteButton.isDisabled}
        onPress={deleteButton.onSelect}
      />
    </RowGroup>
  )
}
