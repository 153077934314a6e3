import { MicVocal } from 'lucide-react'
import type { ReactNode } from 'react'
import { useNextSingerBanner } from '../../client/room/useNextSingerBanner'
import styles from './NextSingerBanner.module.css'

export function NextSingerBanner(): ReactNode {
  const message = useNextSingerBanner()
  if (!message) return null
  return (
    <strong className={styles.banner}>
      <MicVocal size={16} strokeWidth={2.5} />
      {message}
    </strong>
  )
}
