import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import Share from 'react-native-share'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useInvite } from '../../../../src/client/room/useInvite'
import { useClient } from '../../../../src/client/useClient'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { LockIcon, Share2Icon } from '../../ui/icons'
import { LoadingState } from '../../ui/LoadingState'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { colors, radii } from '../../ui/theme'
import { useLayout } from '../../ui/useLayout'

export function InviteSheet(): ReactElement {
  const translate = useTranslate()
  const { showError } = useClient()
  const invite = useInvite()
  const qrSize = useLayout().isShort ? 132 : 188
  const title = translate('room.invite.title')
  if (!invite)
    return (
      <Sheet title={title}>
        <LoadingState />
      </Sheet>
    )

  const codeLabel = translate('room.invite.codeLabel')
  return (
    <Sheet title={title}>
      <Text variant="small" isCentered>
        {translate('room.invite.description')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={translate('room.invite.qrLabel')}
        style={styles.qrCode}
      >
        <QRCode
          value={invite.joinUrl}
          size={qrSize}
          color={colors.background}
          backgroundColor={colors.text}
        />
      </View>
      {/* The spaces make a screen reader spell the code. */}
      <View accessible aria-label={`${codeLabel}: ${invite.roomCode.split('').join(' ')}`}>
        <Text variant="caption" isCentered>
          {codeLabel}
        </Text>
        <Text variant="code" color={colors.accent} isCentered selectable>
          {invite.roomCode}
        </Text>
      </View>
      {!!invite.note && <Banner icon={LockIcon} message={invite.note} />}
      <Button
        icon={Share2Icon}
        label={translate('room.invite.share')}
        onPress={() =>
          Share.open({ message: invite.shareMessage, failOnCancel: false }).catch(showError)
        }
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: 'center', padding: 24, borderRadius: radii.lg, backgroundColor: colors.text }
})
