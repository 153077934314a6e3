import { clamp } from 'es-toolkit'

const STAGE_ASPECT_RATIO = 16 / 9
/** YouTube requires a player of at least 200 by 200 pixels. */
const MIN_STAGE_HEIGHT = 200
const PANEL_WIDTH = { fraction: 0.42, min: 300, max: 400 }

interface Size {
  width: number
  height: number
}

export interface StageLayout {
  stageSize: Size
  panelSize: Size
  /** `column` where the system ignores the landscape request, such as in a tablet's split view. */
  flexDirection: 'row' | 'column'
}

function fitStage({ width, height }: Size): Size {
  const stageWidth = Math.min(width, height * STAGE_ASPECT_RATIO)
  return { width: stageWidth, height: Math.max(stageWidth / STAGE_ASPECT_RATIO, MIN_STAGE_HEIGHT) }
}

/** Divides the screen between the Stage and the control panel, which never overlap. */
export function computeStageLayout({ width, height }: Size, isPanelOpen: boolean): StageLayout {
  if (height > width) {
    const stageSize = fitStage({ width, height })
    return {
      stageSize,
      panelSize: { width, height: height - stageSize.height },
      flexDirection: 'column'
    }
  }
  const panelWidth = clamp(width * PANEL_WIDTH.fraction, PANEL_WIDTH.min, PANEL_WIDTH.max)
  return {
    stageSize: fitStage({ width: isPanelOpen ? width - panelWidth : width, height }),
    panelSize: { width: panelWidth, height },
    flexDirection: 'row'
  }
}
