import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useMembers } from '../../../../src/client/members/useMembers'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { CrownIcon, UserPlusIcon } from '../../ui/icons'
import { SectionTitle } from '../../ui/SectionTitle'
import { commonStyles, spacing } from '../../ui/theme'
import { MemberItem } from './MemberItem'

export function MembersPanel(): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { rows, countLabel, upgradeNote, isDisabled } = useMembers()
  const header = (
    <View style={styles.header}>
      {!!upgradeNote && (
        <Banner icon={CrownIcon} message={upgradeNote}>
          <Button
            variant="tinted"
            isCompact
            label={translate('common.upgrade')}
            onPress={() => navigation.navigate('Upgrade')}
          />
        </Banner>
      )}
      <SectionTitle>{countLabel}</SectionTitle>
    </View>
  )
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => (
        <MemberItem row={item} isDisabled={isDisabled} style={commonStyles.card} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Button
          variant="tinted"
          icon={UserPlusIcon}
          label={translate('room.invite.title')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
      contentContainerStyle={commonStyles.listContent}
    />
  )
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } })
