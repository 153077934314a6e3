import type { ReactElement } from 'react'
import { Linking, StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { useClient } from '../../../src/client/useClient'
import { Button } from './Button'
import { Text } from './Text'

const PAGE_NAMES = ['terms', 'privacy'] as const

export function ConsentLine(): ReactElement {
  const translate = useTranslate()
  const { platform, showError } = useClient()
  return (
    <View>
      <Text variant="caption" isCentered>
        {translate('phone.consent')}
      </Text>
      <View style={styles.links}>
        {PAGE_NAMES.map(pageName => (
          <Button
            key={pageName}
            role="link"
            variant="plain"
            isCompact
            label={translate(`account.${pageName}`)}
            onPress={() => Linking.openURL(`${platform.serverUrl}/${pageName}`).catch(showError)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' }
})
