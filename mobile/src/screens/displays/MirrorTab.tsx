import type { ReactElement } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import { listMirrorSteps } from '../../../../src/client/displays/mirror-steps'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { Badge } from '../../ui/Badge'
import { Button } from '../../ui/Button'
import { CastIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { colors, commonStyles, spacing } from '../../ui/theme'
import type { CastSettings } from './useCastSettings'

interface MirrorTabProps {
  castSettings: CastSettings
  onDone: () => void
}

/** Leads to the system's mirroring, which an app cannot start. */
export function MirrorTab({ castSettings, onDone }: MirrorTabProps): ReactElement {
  const translate = useTranslate()
  const steps = listMirrorSteps(translate, Platform.OS === 'ios' ? 'ios' : 'android')
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="label">
          {translate('screens.mirror.label')}
        </Text>
        {castSettings.isAvailable ? (
          <>
            <Text variant="small" color={colors.text}>
              {translate('screens.mirror.settingsHint')}
            </Text>
            <Button
              variant="tinted"
              isCompact
              icon={CastIcon}
              label={translate('screens.mirror.openSettings')}
              onPress={castSettings.openSettings}
            />
          </>
        ) : (
          steps.map((step, index) => (
            <View key={step} accessible style={commonStyles.row}>
              <Badge label={String(index + 1)} color={colors.accent} />
              <Text variant="small" color={colors.text} style={commonStyles.fill}>
                {step}
              </Text>
            </View>
          ))
        )}
        <Text variant="caption">{translate('screens.mirror.note')}</Text>
        <Text variant="caption">{translate('screens.mirror.controlsHint')}</Text>
      </ScrollView>
      <Button
        isCompact
        label={translate('common.done')}
        onPress={onDone}
        style={styles.doneButton}
      />
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  doneButton: { marginHorizontal: spacing.md, marginBottom: spacing.sm, marginTop: spacing.xs }
})
