import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type CDPSession, type Page } from '@playwright/test';
import axe from 'axe-core';
import { PHONE_CONTEXT_OPTIONS } from './chromium.ts';
import { findLayoutDefects } from './find-layout-defects.ts';

const SMALL_VIEWPORT = { width: 320, height: 568 };

/** The last one is the default of every test. axe skips large text, whose contrast requirement is lower. */
const CONDITIONS = [
  { name: 'large-text', viewport: SMALL_VIEWPORT, colorScheme: 'light', fontSize: 32, runsAxe: false },
  { name: 'small-dark', viewport: SMALL_VIEWPORT, colorScheme: 'dark', fontSize: 16, runsAxe: true },
  {
    name: 'default',
    viewport: PHONE_CONTEXT_OPTIONS.viewport,
    colorScheme: 'light',
    fontSize: 16,
    runsAxe: true,
  },
] as const;

/** Returns the path of each route file, such as `/meals/[mealId]`. */
export function listRoutes() {
  return readdirSync(new URL('../../../apps/mobile/src/app', import.meta.url), { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map(
      (path) =>
        `/${path
          .replaceAll('\\', '/')
          .replace(/\(\w+\)\/|\.tsx$/g, '')
          .replace(/\/?index$/, '')}`,
    );
}

/** Changes the browser's own text size setting. Media queries see it at the next resize. */
export async function setBrowserFontSize(session: CDPSession, fontSize: number) {
  await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
}

/** Set E2E_SCREENSHOT_DIRECTORY to keep a picture of each check. */
export async function createAccessibilityChecker(page: Page) {
  const session = await page.context().newCDPSession(page);
  const checkedRoutes = new Set<string>();

  async function checkScreen(screenName: string) {
    if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
    for (const { name, viewport, colorScheme, fontSize, runsAxe } of CONDITIONS) {
      await setBrowserFontSize(session, fontSize);
      await Promise.all([page.setViewportSize(viewport), page.emulateMedia({ colorScheme })]);
      await page.evaluate(waitForStableDom);
      const defects = await page.evaluate(findLayoutDefects);
      if (runsAxe) defects.push(...(await page.evaluate(listAxeViolations)));
      expect.soft(defects, `${screenName} (${name})`).toEqual([]);
      const directory = process.env.E2E_SCREENSHOT_DIRECTORY;
      if (directory) await page.screenshot({ path: join(directory, name, `${screenName}.png`) });
    }
    checkedRoutes.add(new URL(page.url()).pathname.replace(/[\da-f-]{36}$/, '[mealId]'));
  }

  return { checkScreen, checkedRoutes };
}

/** Media queries and `onLayout` each cause a render after the browser's next layout. */
async function waitForStableDom() {
  let hasChanged = true;
  const mutationObserver = new MutationObserver(() => (hasChanged = true));
  mutationObserver.observe(document.body, { subtree: true, attributes: true, childList: true });
  for (let stableCount = 0; stableCount < 2; stableCount = hasChanged ? 0 : stableCount + 1) {
    hasChanged = false;
    // The fake clock replaces `requestAnimationFrame`, but an observer still reports after a real frame.
    await new Promise((resolve) =>
      new IntersectionObserver((_entries, observer) => resolve(observer.disconnect())).observe(document.body),
    );
    await new Promise((resolve) => setTimeout(resolve));
  }
  mutationObserver.disconnect();
}

async function listAxeViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
