import { useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { Store } from '../../client/store'
import { useStore } from '../../client/useStore'
import styles from './Dialog.module.css'

const dialogStore = new Store<{ openDialogs: HTMLDialogElement[] }>({ openDialogs: [] })

/** Everything outside the returned element is inert while it is open. */
export function useTopmostDialog(): HTMLDialogElement | undefined {
  return useStore(dialogStore, state => state.openDialogs.at(-1))
}

interface DialogProps extends Omit<ComponentProps<'dialog'>, 'onClose'> {
  onClose: () => void
}

/**
 * A modal `<dialog>` that is open while mounted. Escape and a press on the backdrop call `onClose`.
 * The descendant with a `data-autofocus` attribute, or else the dialog, receives the focus.
 */
export function Dialog({ className, onClose, ...dialogProps }: DialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null)
  // A text selection that is dragged out of the dialog also ends in a click on the backdrop.
  const isBackdropPressed = useRef(false)

  useLayoutEffect(() => {
    const dialog = dialogRef.current
    if (!dialog) return
    dialog.showModal()
    const focusTarget = dialog.querySelector<HTMLElement>('[data-autofocus]') ?? dialog
    focusTarget.focus()
    dialogStore.updateState({ openDialogs: [...dialogStore.getState().openDialogs, dialog] })
    return () => {
      // Closing before removal returns the focus to the control that opened the dialog.
      dialog.close()
      dialogStore.updateState({
        openDialogs: dialogStore.getState().openDialogs.filter(other => other !== dialog)
      })
    }
  }, [])

  return createPortal(
    <dialog
      ref={dialogRef}
      tabIndex={-1}
      className={`${styles.dialog} ${className}`}
      onCancel={event => {
        event.stopPropagation()
        onClose()
      }}
      onPointerDown={event => (isBackdropPressed.current = event.target === event.currentTarget)}
      onClick={event => {
        if (isBackdropPressed.current && event.target === event.currentTarget) onClose()
      }}
      {...dialogProps}
    />,
    document.body
  )
}
