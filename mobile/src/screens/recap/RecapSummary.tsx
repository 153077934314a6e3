import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { RecapState, RecapStatistic } from '../../../../src/client/recap/useRecap'
import { ClockIcon, MicVocalIcon, MusicIcon, TrophyIcon } from '../../ui/icons'
import { Mark } from '../../ui/Mark'
import { SectionTitle } from '../../ui/SectionTitle'
import { Text } from '../../ui/Text'
import { colors, commonStyles, spacing } from '../../ui/theme'

const STATISTIC_ICONS = {
  songCount: MusicIcon,
  timeSung: ClockIcon,
  topSinger: MicVocalIcon,
  topSong: TrophyIcon
}

function StatisticCard({ id, label, value, detail }: RecapStatistic): ReactElement {
  const Icon = STATISTIC_ICONS[id]
  const isNumeric = id === 'songCount' || id === 'timeSung'
  return (
    <View
      accessible
      role="summary"
      style={[commonStyles.card, styles.card, !isNumeric && styles.fullWidth]}
    >
      <View style={commonStyles.row}>
        <Icon color={colors.accent} size={18} />
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant={isNumeric ? 'title' : 'subtitle'}>{value}</Text>
      {!!detail && (
        <Text variant="smallLabel" color={colors.accent}>
          {detail}
        </Text>
      )}
    </View>
  )
}

export function RecapSummary({ recap }: { recap: RecapState }): ReactElement {
  const translate = useTranslate()
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Mark size={64} />
        <Text role="heading" variant="title" isCentered>
          {translate('room.recap.heading')}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {recap.roomName}
        </Text>
      </View>
      <View style={styles.cards}>
        {recap.statistics.map(statistic => (
          <StatisticCard key={statistic.id} {...statistic} />
        ))}
      </View>
      {recap.songRows.length > 0 && <SectionTitle>{translate('room.recap.songs')}</SectionTitle>}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexBasis: '40%', flexGrow: 1, gap: spacing.xs, padding: spacing.lg },
  fullWidth: { flexBasis: '100%' },
  label: { flexShrink: 1 }
})
