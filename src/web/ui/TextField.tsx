import { useId, type ComponentProps, type ReactNode } from 'react'
import { joinClassNames } from './class-names'
import { ErrorText } from './ErrorText'
import styles from './TextField.module.css'

interface TextFieldProps extends Omit<ComponentProps<'input'>, 'onChange' | 'className'> {
  label: string
  value: string
  onChangeText: (text: string) => void
  hint?: string
  error?: string | null
  /** A room code or pair code: monospaced capitals, without autocorrection. */
  isCode?: boolean
}

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: 'off',
  spellCheck: false
}

export function TextField({
  label,
  onChangeText,
  hint,
  error,
  isCode,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputId = useId()
  const descriptionId = useId()
  return (
    <div className={styles.field}>
      <label htmlFor={inputId} className={styles.label}>
        {label}
      </label>
      <input
        id={inputId}
        dir="auto"
        className={joinClassNames(styles.input, isCode && `mono ${styles.code}`)}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? descriptionId : undefined}
        onChange={event => onChangeText(event.target.value)}
        {...(isCode && CODE_INPUT_PROPS)}
        {...inputProps}
      />
      <ErrorText id={descriptionId} message={error} />
      {!error && hint && (
        <p id={descriptionId} className="secondary-text">
          {hint}
        </p>
      )}
    </div>
  )
}
