import type { LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'
import { Link } from 'wouter'
import styles from './Button.module.css'
import { joinClassNames } from './class-names'
import { Spinner } from './Spinner'

interface ButtonAppearance {
  /** A screen has one `primary` button. */
  variant?: 'primary' | 'secondary' | 'tinted' | 'danger' | 'text'
  isCompact?: boolean
  icon?: LucideIcon
}

function getClassName({ variant = 'secondary', isCompact }: ButtonAppearance): string {
  return joinClassNames('pressable', styles.button, styles[variant], isCompact && styles.compact)
}

interface ButtonProps extends ButtonAppearance, Omit<ComponentProps<'button'>, 'className'> {
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean
}

export function Button({
  variant,
  isCompact,
  icon: Icon,
  isBusy,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={getClassName({ variant, isCompact })}
      aria-busy={isBusy}
      onClick={isBusy ? event => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isBusy ? <Spinner size={20} /> : Icon && <Icon size={20} />}
      {children}
    </button>
  )
}

interface ButtonLinkProps extends ButtonAppearance {
  href: string
  replace?: boolean
  children: ReactNode
}

export function ButtonLink({
  href,
  replace,
  icon: Icon,
  children,
  ...appearance
}: ButtonLinkProps): ReactNode {
  return (
    <Link href={href} replace={replace} className={getClassName(appearance)}>
      {Icon && <Icon size={20} />}
      {children}
    </Link>
  )
}
