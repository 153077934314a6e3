import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'
import type { RowAction } from '../../../src/client/action'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { GripVerticalIcon } from './icons'
import { colors, sizes } from './theme'
import { Touchable } from './Touchable'

/** Long enough that a scroll which starts on the handle is not a drag. */
const DRAG_DELAY_MS = 120

interface DragHandleProps<Id extends string> {
  label: string
  disabled: boolean
  /** The screen reader's alternatives to dragging. */
  actions: RowAction<Id>[]
  onAction: (actionId: Id) => void
}

export function DragHandle<Id extends string>({
  label,
  disabled,
  actions,
  onAction
}: DragHandleProps<Id>): ReactElement {
  const translate = useTranslate()
  const startDrag = useReorderableDrag()
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={translate('phone.dragHint')}
      accessibilityActions={actions.map(action => ({ name: action.id, label: action.label }))}
      onAccessibilityAction={event => onAction(event.nativeEvent.actionName as Id)}
      disabled={disabled}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      style={styles.handle}
    >
      <GripVerticalIcon color={colors.textSecondary} size={22} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
