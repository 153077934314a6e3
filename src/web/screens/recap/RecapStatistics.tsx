import { Clock, MicVocal, Music, Trophy } from 'lucide-react'
import type { ReactNode } from 'react'
import type { RecapStatistic } from '../../../client/recap/useRecap'
import styles from './RecapStatistics.module.css'

const STATISTIC_ICONS = { songCount: Music, timeSung: Clock, topSinger: MicVocal, topSong: Trophy }

function StatisticCard({ id, label, value, detail }: RecapStatistic): ReactNode {
  const Icon = STATISTIC_ICONS[id]
  const isNumeric = id === 'songCount' || id === 'timeSung'
  return (
    <div className={`card ${isNumeric ? styles.numeric : styles.fullWidth}`}>
      <dt className="secondary-text">
        <Icon size={18} />
        {label}
      </dt>
      <dd dir="auto">{value}</dd>
      {detail && <dd className={styles.detail}>{detail}</dd>}
    </div>
  )
}

export function RecapStatistics({ statistics }: { statistics: RecapStatistic[] }): ReactNode {
  return (
    <dl className={styles.cards}>
      {statistics.map(statistic => (
        <StatisticCard key={statistic.id} {...statistic} />
      ))}
    </dl>
  )
}
