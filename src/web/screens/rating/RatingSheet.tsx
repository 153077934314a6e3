import { Star } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useRating } from '../../../client/rating/useRating'
import { useRatingSheet } from '../../../client/rating/useRatingSheet'
import { useIsOnline } from '../../../client/room/useSnapshot'
import { ProgressBar } from '../../ui/ProgressBar'
import { Sheet } from '../../ui/Sheet'
import { ReconnectingBanner } from '../room/ReconnectingBanner'
import styles from './RatingSheet.module.css'

function RatingDialog({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const rating = useRating()
  if (!rating) return null
  return (
    <Sheet title={translate('room.rating.title')} onClose={onClose}>
      {!isOnline && <ReconnectingBanner />}
      <div className="centered">
        <h3 className={styles.heading} style={{ color: rating.singerColor }}>
          {rating.heading}
        </h3>
        <p dir="auto" className="secondary-text">
          {rating.songTitle}
        </p>
      </div>
      <div role="group" aria-label={rating.heading} className={styles.stars}>
        {rating.starButtons.map(({ stars, label, isFilled, isSelected, isDisabled, onSelect }) => (
          <button
            key={stars}
            type="button"
            className={`pressable ${styles.star}`}
            aria-label={label}
            aria-pressed={isSelected}
            disabled={isDisabled}
            onClick={onSelect}
          >
            <Star size={42} strokeWidth={1.5} className={isFilled ? styles.filled : undefined} />
          </button>
        ))}
      </div>
      <p role="status" className="centered">
        {rating.hint}
      </p>
      <ProgressBar
        label={rating.countdownLabel}
        fraction={rating.remainingFraction}
        endLabel={rating.countdownLabel}
      />
    </Sheet>
  )
}

/** Opens over any page during the followed room's rating window. */
export function RatingSheet(): ReactNode {
  const { isOpen, dismissSheet } = useRatingSheet()
  return isOpen && <RatingDialog onClose={dismissSheet} />
}
