import { expect, type Page } from '@playwright/test'
import axe from 'axe-core'

/** Runs every default axe rule on the page, or on its open dialog. */
export async function expectNoAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  const violations = await page.evaluate<axe.Result[]>(
    'axe.run({ resultTypes: ["violations"], preload: false }).then(result => result.violations)'
  )
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`)
  )
  expect(descriptions).toEqual([])
}
