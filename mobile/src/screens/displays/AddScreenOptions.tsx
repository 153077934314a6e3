import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useCastController } from '../../cast/CastProvider'
import { CastRow } from '../../cast/CastRow'
import { ScanLineIcon, ScreenShareIcon, TabletSmartphoneIcon } from '../../ui/icons'
import { MenuRow } from '../../ui/MenuRow'
import { RowGroup } from '../../ui/RowGroup'
import { SectionTitle } from '../../ui/SectionTitle'
import { spacing } from '../../ui/theme'

interface AddScreenOptionsProps {
  roomId: string
  canAddDisplay: boolean
}

export function AddScreenOptions({ roomId, canAddDisplay }: AddScreenOptionsProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const castController = useCastController()
  return (
    <View style={styles.section}>
      <SectionTitle>{translate('screens.add')}</SectionTitle>
      <RowGroup>
        <MenuRow
          icon={ScanLineIcon}
          title={translate('screens.pair.label')}
          description={translate('screens.pair.description')}
          disabled={!canAddDisplay}
          onPress={() => navigation.navigate('PairTv', { roomId })}
        />
        {castController && <CastRow controller={castController} canAddDisplay={canAddDisplay} />}
        <MenuRow
          icon={TabletSmartphoneIcon}
          title={translate('screens.device.label')}
          description={translate('screens.device.description')}
          disabled={!canAddDisplay}
          onPress={() => navigation.navigate('InAppDisplay', { roomId, isMirrored: false })}
        />
        <MenuRow
          icon={ScreenShareIcon}
          title={translate('screens.mirror.label')}
          description={translate('screens.mirror.description')}
          disabled={!canAddDisplay}
          onPress={() => navigation.navigate('InAppDisplay', { roomId, isMirrored: true })}
        />
      </RowGroup>
    </View>
  )
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } })
