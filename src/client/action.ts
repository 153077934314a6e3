/** An entry of a row's menu. It is plain data, so that an unchanged row compares as equal. */
export interface RowAction<Id extends string> {
  id: Id
  label: string
  isDestructive: boolean
}

export interface ButtonAction {
  label: string
  onSelect: () => void
}

/** A message with the buttons that lead on from it, the primary one first. */
export interface Notice {
  message: string
  actions: ButtonAction[]
}

export interface ControlButton extends ButtonAction {
  isDisabled: boolean
}
