import { Copy, Lock, Share2 } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useInvite } from '../../../client/room/useInvite'
import { useClient } from '../../../client/useClient'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { QrCode } from '../../ui/QrCode'
import { Sheet } from '../../ui/Sheet'
import styles from './InviteSheet.module.css'

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useTranslate()
  const { platform, showError } = useClient()
  const invite = useInvite()
  if (!invite) return null
  const { joinUrl, roomCode, shareMessage, note } = invite
  // Neither API exists on a plain HTTP origin, where the link is copied by selecting it.
  const canShare = 'share' in navigator
  const canCopy = 'clipboard' in navigator

  function shareInvite(): void {
    navigator.share({ text: shareMessage }).catch((error: Error) => {
      if (error.name !== 'AbortError') showError(error)
    })
  }

  async function copyLink(): Promise<void> {
    await navigator.clipboard.writeText(joinUrl)
    platform.showToast(translate('room.invite.linkCopied'), 'success')
  }

  return (
    <Sheet title={translate('room.invite.title')} onClose={onClose}>
      <p className="secondary-text centered">{translate('room.invite.description')}</p>
      <QrCode text={joinUrl} label={translate('room.invite.qrLabel')} className={styles.qrCode} />
      <div className="centered">
        <output aria-label={translate('room.invite.codeLabel')} className={`mono ${styles.code}`}>
          {roomCode}
        </output>
        <p className={`secondary-text ${styles.link}`}>{joinUrl}</p>
      </div>
      {note && <Banner icon={Lock} message={note} />}
      {canShare && (
        <Button variant="primary" icon={Share2} onClick={shareInvite}>
          {translate('room.invite.share')}
        </Button>
      )}
      {canCopy && (
        <Button
          variant={canShare ? 'secondary' : 'primary'}
          icon={Copy}
          onClick={() => copyLink().catch(showError)}
        >
          {translate('room.invite.copyLink')}
        </Button>
      )}
    </Sheet>
  )
}
