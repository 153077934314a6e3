import { clamp, range } from 'es-toolkit'
import { Star } from 'lucide-react'
import type { ReactElement } from 'react'
import { useStage } from '../useStage'

const MAX_STAR_COUNT = 5

/** Five stars, of which `starCount` are filled. It may be fractional. */
export function Stars({ starCount }: { starCount: number }): ReactElement {
  const { score } = useStage().messages
  return (
    <div className="stars" role="img" aria-label={`${score.stars}: ${starCount}/${MAX_STAR_COUNT}`}>
      {range(MAX_STAR_COUNT).map(index => (
        <span key={index} className="star">
          <Star />
          <span className="star-fill" style={{ width: `${clamp(starCount - index, 0, 1) * 100}%` }}>
            <Star />
          </span>
        </span>
      ))}
    </div>
  )
}
