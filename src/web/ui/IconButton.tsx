import type { LucideIcon } from 'lucide-react'
import type { ComponentProps, ReactNode } from 'react'
import { Link } from 'wouter'
import { joinClassNames } from './class-names'
import styles from './IconButton.module.css'

interface IconAppearance {
  icon: LucideIcon
  /** The accessible name and the tooltip. */
  label: string
  variant?: 'plain' | 'filled' | 'tinted' | 'white'
  className?: string
}

function getClassName(variant: IconAppearance['variant'] = 'plain', className?: string): string {
  return joinClassNames('pressable', styles.button, styles[variant], className)
}

/** `disabled` is applied as `aria-disabled`, so a briefly disabled button keeps the keyboard focus. */
export function IconButton({
  icon: Icon,
  label,
  variant,
  className,
  disabled,
  onClick,
  ...buttonProps
}: IconAppearance & ComponentProps<'button'>): ReactNode {
  return (
    <button
      type="button"
      className={getClassName(variant, className)}
      aria-label={label}
      title={label}
      aria-disabled={disabled}
      onClick={disabled ? undefined : onClick}
      {...buttonProps}
    >
      <Icon size={20} />
    </button>
  )
}

export function IconLink({
  icon: Icon,
  label,
  variant,
  className,
  href
}: IconAppearance & { href: string }): ReactNode {
  return (
    <Link href={href} className={getClassName(variant, className)} aria-label={label} title={label}>
      <Icon size={20} />
    </Link>
  )
}
