import { ChevronLeft } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { HeaderBar } from './HeaderBar'
import { IconLink } from './IconButton'
import { NextSingerBanner } from './NextSingerBanner'
import { PageHeading } from './PageHeading'
import styles from './Screen.module.css'
import { ScrollArea } from './ScrollArea'

/** A scrolling page with one centred column under `header`. */
export function Page({ header, children }: { header?: ReactNode; children: ReactNode }): ReactNode {
  return (
    <ScrollArea className={styles.page}>
      {header}
      <main className={styles.main}>{children}</main>
      <div className={styles.banner}>
        <NextSingerBanner />
      </div>
    </ScrollArea>
  )
}

interface ScreenProps {
  /** The heading and the document title. */
  title: string
  backHref: string
  /** An `IconButton` at the end of the header. */
  headerAction?: ReactNode
  children: ReactNode
}

export function Screen({ title, backHref, headerAction, children }: ScreenProps): ReactNode {
  const translate = useTranslate()
  const header = (
    <HeaderBar>
      <IconLink icon={ChevronLeft} label={translate('common.back')} href={backHref} />
      <PageHeading title={title} className={`truncate ${styles.title}`} />
      <div className={styles.headerAction}>{headerAction}</div>
    </HeaderBar>
  )
  return <Page header={header}>{children}</Page>
}
