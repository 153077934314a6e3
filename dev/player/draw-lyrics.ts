import type { PlayerInfo } from './messages'

const LINE_DURATION_SEC = 4
const LYRICS = [
  'Turn the kitchen lanterns low',
  'Pass the microphone around',
  'Every word we almost know',
  'Makes a most tremendous sound',
  'La la la, the neighbours sigh',
  'One more chorus, then goodbye'
]

function getElement(id: string): HTMLElement {
  return document.getElementById(id) as HTMLElement
}

function formatTime(timeSec: number): string {
  return new Date(timeSec * 1000).toISOString().slice(14, 19)
}

export function drawLyrics(
  { positionSec, durationSec, isAdvert }: PlayerInfo,
  title: string
): void {
  const lineIndex = Math.floor(positionSec / LINE_DURATION_SEC)
  const sungFraction = positionSec / LINE_DURATION_SEC - lineIndex
  const getLine = (index: number): string => LYRICS[index % LYRICS.length] ?? ''

  getElement('title').textContent = title
  getElement('time').textContent = `${formatTime(positionSec)} / ${formatTime(durationSec)}`
  getElement('line').textContent = isAdvert ? 'Advert' : getLine(lineIndex)
  getElement('line').style.setProperty('--sung', `${sungFraction * 110}%`)
  getElement('next-line').textContent = isAdvert ? '' : getLine(lineIndex + 1)
}
