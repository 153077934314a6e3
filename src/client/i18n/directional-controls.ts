const DIRECTIONAL_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g

/** A video title keeps its bidirectional controls, which must not reorder a sentence around it. */
export function removeDirectionalControls(text: string): string {
  return text.replace(DIRECTIONAL_CONTROLS, '')
}
