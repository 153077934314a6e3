import { useEffect, useState } from 'react'

const DURATION_MS = 1500

/** Rises from 0 to `targetValue`, slowing towards the end. Under reduced motion it starts there. */
export function useCountUp(targetValue: number): number {
  const [progress, setProgress] = useState(0)

  useEffect(() => {
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) return setProgress(1)
    const startedAt = performance.now()
    let frameId = requestAnimationFrame(function updateProgress() {
      const elapsedMs = performance.now() - startedAt
      setProgress(Math.min(elapsedMs / DURATION_MS, 1))
      if (elapsedMs < DURATION_MS) frameId = requestAnimationFrame(updateProgress)
    })
    return () => cancelAnimationFrame(frameId)
  }, [])

  return Math.round(targetValue * (1 - (1 - progress) ** 3))
}
