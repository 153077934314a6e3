// PLACEHOLDER
export function SaveRecapButton(_props: { roomId: string }): null {
  return null
}
