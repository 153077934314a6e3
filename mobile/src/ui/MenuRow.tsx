import type { ReactElement } from 'react'
import { useCloseRoute } from '../navigation/useCloseRoute'
import { ListRow, type ListRowProps } from './ListRow'
import { colors } from './theme'

interface MenuRowProps extends ListRowProps {
  isDestructive?: boolean
  onPress: () => void
}

/** A row that closes its sheet and then calls `onPress`. */
export function MenuRow({ isDestructive, onPress, ...props }: MenuRowProps): ReactElement {
  const closeRoute = useCloseRoute()
  return (
    <ListRow
      color={isDestructive ? colors.danger : colors.text}
      onPress={() => {
        closeRoute()
        onPress()
      }}
      {...props}
    />
  )
}
