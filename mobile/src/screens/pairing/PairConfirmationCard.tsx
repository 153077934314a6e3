import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { PairConfirmation } from '../../../../src/client/pairing/usePairTv'
import { CheckIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { Mark } from '../../ui/Mark'
import { RowGroup } from '../../ui/RowGroup'
import { SectionTitle } from '../../ui/SectionTitle'
import { Text } from '../../ui/Text'
import { colors, radii, spacing } from '../../ui/theme'
import { useAnnouncement } from '../../ui/useAnnouncement'

export function PairConfirmationCard({
  confirmation
}: {
  confirmation: PairConfirmation
}): ReactElement {
  const translate = useTranslate()
  const { question, pairCodeLabel, roomChoices } = confirmation
  useAnnouncement(question)
  return (
    <View style={styles.container}>
      <View style={styles.tv}>
        <View style={styles.tvScreen}>
          <Mark size={48} />
          <Text variant="code" allowFontScaling={false}>
            {pairCodeLabel}
          </Text>
        </View>
        <View style={styles.tvStand} />
      </View>
      <Text role="heading" variant="subtitle" isCentered>
        {question}
      </Text>
      <Text variant="small" isCentered>
        {translate('room.pair.confirmHint')}
      </Text>
      {roomChoices.length > 0 && (
        <>
          <SectionTitle>{translate('room.pair.chooseRoom')}</SectionTitle>
          <RowGroup>
            {roomChoices.map(({ id, label, isSelected, onSelect }) => (
              <ListRow
                key={id}
                role="radio"
                aria-checked={isSelected}
                title={label}
                trailing={isSelected && <CheckIcon color={colors.accent} size={22} />}
                onPress={onSelect}
              />
            ))}
          </RowGroup>
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  tv: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  tvScreen: {
    width: 280,
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 3,
    borderColor: colors.controlBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.background
  },
  tvStand: {
    width: 96,
    height: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.controlBorder
  }
})
