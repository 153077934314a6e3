import { Clock, MicVocal, Music, Trophy, type LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import type { Recap } from '../../shared/protocol/room-state'
import { Frame } from '../ui/Frame'
import { Message } from '../ui/Message'
import { PairCard } from '../ui/PairCard'
import { useSessionState, useStage } from '../useStage'

interface StatisticProps {
  icon: LucideIcon
  label: ReactNode
  isWide?: boolean
  children: ReactNode
}

function Statistic({ icon: Icon, label, isWide, children }: StatisticProps): ReactElement {
  return (
    <div className={isWide ? 'card statistic is-wide' : 'card statistic'}>
      <dt className="caption truncated">
        <Icon className="statistic-icon" />
        {label}
      </dt>
      <dd className="statistic-value truncated">{children}</dd>
    </div>
  )
}

function Duration({ durationSec }: { durationSec: number }): ReactElement {
  const { recap } = useStage().messages
  const totalMinutes = Math.round(durationSec / 60)
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 }
  return <Message template={values.hours ? recap.hoursAndMinutes : recap.minutes} values={values} />
}

export function RecapScreen({ roomName, recap }: { roomName: string; recap: Recap }): ReactElement {
  const { messages, isEmbedded } = useStage()
  const { pairCode } = useSessionState()
  const { songCount, secondsSung, topSingerName, topSong } = recap
  return (
    <Frame roomName={roomName}>
      <div className="main-column">
        <h1 className="headline">{messages.recap.title}</h1>
        <dl className="statistics">
          <Statistic icon={Music} label={messages.recap.songCount}>
            {songCount}
          </Statistic>
          <Statistic icon={Clock} label={messages.recap.timeSung}>
            <Duration durationSec={secondsSung} />
          </Statistic>
          {topSingerName && (
            <Statistic icon={MicVocal} label={messages.recap.topSinger} isWide>
              <bdi>{topSingerName}</bdi>
            </Statistic>
          )}
          {topSong && (
            <Statistic
              icon={Trophy}
              label={
                <Message template={messages.recap.topSong} values={{ name: topSong.singerName }} />
              }
              isWide
            >
              <span className="statistic-score">{topSong.score}</span> <bdi>{topSong.title}</bdi>
            </Statistic>
          )}
        </dl>
      </div>
      {pairCode && !isEmbedded && (
        <PairCard pairCode={pairCode} size="medium" title={messages.recap.pairAgain} />
      )}
    </Frame>
  )
}
