import type { ReactElement } from 'react'
import { CircleCheckIcon, CircleIcon } from '../../ui/icons'
import { ListRow, type ListRowProps } from '../../ui/ListRow'
import { colors } from '../../ui/theme'

interface RadioRowProps extends ListRowProps {
  isSelected: boolean
}

export function RadioRow({ isSelected, ...props }: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <CircleCheckIcon color={colors.accent} size={24} />
  ) : (
    <CircleIcon color={colors.controlBorder} size={24} />
  )
  return <ListRow role="radio" aria-checked={isSelected} trailing={indicator} {...props} />
}
