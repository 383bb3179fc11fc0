import type { Page } from '@playwright/test';

/** Call it before the app loads. The browser still shows each notification; the page also keeps a reference. */
export async function recordNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.shownNotifications.push(this);
      }
    };
  });
  return {
    listTitles: () => page.evaluate(() => window.shownNotifications.map(({ title }) => title)),
    /** Automation cannot reach the system's notification area, so this dispatches the event that a tap causes. */
    tapLatest: () => page.evaluate(() => window.shownNotifications.at(-1).dispatchEvent(new Event('click'))),
  };
}
