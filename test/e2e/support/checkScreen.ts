import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import path from 'node:path';

const PHONE_VIEWPORTS = [
  {width: 320, height: 568},
  {width: 430, height: 932},
];

/** The serious and critical axe findings on the page. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** The visible text and controls that extend past the left or right edge of the viewport. */
function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const {clientWidth, scrollWidth} = document.documentElement;
    if (scrollWidth > clientWidth)
      return [`The page is ${scrollWidth} px wide.`];

    function isExempt(element: Element | null): boolean {
      if (!element) return false;
      const scrollsHorizontally = ['auto', 'scroll'].includes(
        getComputedStyle(element).overflowX,
      );
      return (
        scrollsHorizontally ||
        element.ariaHidden === 'true' ||
        isExempt(element.parentElement)
      );
    }

    return [...document.body.querySelectorAll('*')]
      .filter(
        element =>
          element.matches('button, input, textarea') ||
          element.firstChild instanceof Text,
      )
      .filter(element => {
        const {left, right} = element.getBoundingClientRect();
        return (
          right > 0 &&
          (left < -1 || right > clientWidth + 1) &&
          !isExempt(element)
        );
      })
      .map(element => element.textContent || element.outerHTML);
  });
}

function waitForCssAnimations(page: Page) {
  return page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      document
        .getAnimations()
        .every(
          ({playState, effect}) =>
            playState !== 'running' ||
            effect?.getTiming().iterations === Infinity,
        ),
  );
}

/** A script animation, such as a toast's fade, changes an inline style on each frame. */
function waitForScriptAnimations(page: Page) {
  return page.evaluate(async () => {
    let hasStyleChanged;
    const observer = new MutationObserver(() => (hasStyleChanged = true));
    observer.observe(document.body, {
      subtree: true,
      attributeFilter: ['style'],
    });
    do {
      hasStyleChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    } while (hasStyleChanged);
    observer.disconnect();
  });
}

/**
 * Asserts that the page has no horizontal overflow and no serious axe finding in `viewports`.
 * If SCREENSHOT_DIRECTORY is set, it writes `<name>-<width>.png` there.
 */
export async function checkScreen(
  page: Page,
  name: string,
  viewports = PHONE_VIEWPORTS,
): Promise<void> {
  const originalViewport = page.viewportSize();
  const {SCREENSHOT_DIRECTORY} = process.env;

  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await expect
      .poll(() => findHorizontalOverflow(page), {
        message: `${name} at ${viewport.width} px`,
      })
      .toEqual([]);
    await waitForCssAnimations(page);
    await waitForScriptAnimations(page);
    if (SCREENSHOT_DIRECTORY) {
      await page.screenshot({
        fullPage: true,
        path: path.join(SCREENSHOT_DIRECTORY, `${name}-${viewport.width}.png`),
      });
    }
  }
  expect(await findAxeViolations(page), name).toEqual([]);
  if (originalViewport) await page.setViewportSize(originalViewport);
}
