import type { Page } from '@playwright/test'

/**
 * Returns a replacement for `page.evaluate` that goes straight to the DevTools protocol. Unlike
 * Playwright's, it does not count as a user gesture and needs no built-in of the page.
 */
export async function createDevtoolsEvaluator(page: Page) {
  const session = await page.context().newCDPSession(page)
  async function evaluate(pageFunction, argument?) {
    const { result, exceptionDetails } = await session.send('Runtime.evaluate', {
      expression: `(${pageFunction})(${JSON.stringify(argument)})`,
      returnByValue: true
    })
    if (exceptionDetails) throw new Error(result.description)
    return result.value
  }
  return { evaluate }
}
