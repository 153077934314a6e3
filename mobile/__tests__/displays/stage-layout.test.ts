import { computeStageLayout } from '../../src/screens/displays/stage-layout'

const LANDSCAPE_SIZES = [
  { width: 568, height: 320 },
  { width: 750, height: 369 },
  { width: 1366, height: 1024 }
]

test.each(LANDSCAPE_SIZES)('the Stage and the panel fit side by side in $width×$height', size => {
  const { stageSize, panelSize } = computeStageLayout(size, true)

  expect(stageSize.width + panelSize.width).toBeLessThanOrEqual(size.width)
  expect(stageSize.height).toBeLessThanOrEqual(size.height)
})

test("the Stage keeps YouTube's minimum size on the smallest phone", () => {
  expect(computeStageLayout({ width: 568, height: 320 }, true).stageSize).toEqual({
    width: 268,
    height: 200
  })
})

test('the panel is below the Stage in a portrait window', () => {
  expect(computeStageLayout({ width: 800, height: 1200 }, true)).toEqual({
    stageSize: { width: 800, height: 450 },
    panelSize: { width: 800, height: 750 },
    flexDirection: 'column'
  })
})
