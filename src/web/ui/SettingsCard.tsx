import { ChevronRight, type LucideIcon } from 'lucide-react'
import { useId, type ReactNode } from 'react'
import { Link } from 'wouter'
import { joinClassNames } from './class-names'
import styles from './SettingsCard.module.css'

/** One card of rows, separated by hairlines. */
export function SettingsCard({ children }: { children: ReactNode }): ReactNode {
  return <div className={`card ${styles.card}`}>{children}</div>
}

interface RowContentProps {
  icon?: LucideIcon
  label: ReactNode
  description?: ReactNode
  badge?: ReactNode
}

function RowContent({
  icon: Icon,
  label,
  description,
  badge,
  id
}: RowContentProps & { id?: string }): ReactNode {
  return (
    <>
      {Icon && <Icon size={20} className={styles.icon} />}
      <span className={styles.text}>
        <span className={styles.heading}>
          <strong id={id && `${id}-label`}>{label}</strong> {badge}
        </span>{' '}
        {description && (
          <span id={id && `${id}-description`} className="secondary-text">
            {description}
          </span>
        )}
      </span>
    </>
  )
}

/** A row whose trailing control is `children`. */
export function SettingsRow({
  children,
  ...content
}: RowContentProps & { children?: ReactNode }): ReactNode {
  return (
    <div className={styles.row}>
      <RowContent {...content} />
      {children}
    </div>
  )
}

/** Controls that belong to the preceding row, such as the field that a switch reveals. */
export function SettingsDetail({ children }: { children: ReactNode }): ReactNode {
  return <div className={styles.detail}>{children}</div>
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean
  onChange: (isOn: boolean) => void
  disabled?: boolean
}

export function SwitchRow({ isOn, onChange, disabled, ...content }: SwitchRowProps): ReactNode {
  const id = useId()
  return (
    <label className={`${styles.row} ${styles.interactive}`}>
      <RowContent id={id} {...content} />
      <input
        type="checkbox"
        role="switch"
        className={styles.switch}
        aria-labelledby={`${id}-label`}
        aria-describedby={content.description ? `${id}-description` : undefined}
        checked={isOn}
        disabled={disabled}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  )
}

export function LinkRow({ href, ...content }: RowContentProps & { href: string }): ReactNode {
  return (
    <Link href={href} className={`${styles.row} ${styles.interactive}`}>
      <RowContent {...content} />
      <ChevronRight size={20} className={styles.icon} />
    </Link>
  )
}

interface ButtonRowProps extends RowContentProps {
  onClick: () => void
  isDestructive?: boolean
  disabled?: boolean
}

export function ButtonRow({
  onClick,
  isDestructive,
  disabled,
  ...content
}: ButtonRowProps): ReactNode {
  return (
    <button
      type="button"
      className={joinClassNames(
        styles.row,
        styles.interactive,
        isDestructive && styles.destructive
      )}
      disabled={disabled}
      onClick={onClick}
    >
      <RowContent {...content} />
    </button>
  )
}

interface RadioRowProps extends RowContentProps {
  groupName: string
  isSelected: boolean
  onSelect: () => void
}

export function RadioRow({
  groupName,
  isSelected,
  onSelect,
  ...content
}: RadioRowProps): ReactNode {
  return (
    <label className={`${styles.row} ${styles.interactive}`}>
      <RowContent {...content} />
      <input
        type="radio"
        name={groupName}
        className={styles.radio}
        checked={isSelected}
        onChange={onSelect}
      />
    </label>
  )
}
