import { setPremiumGrant } from '../../apps/server/src/modules/billing/premium-grants.ts';
import { fetchAnalysis } from '../../apps/server/test/analysis-client.ts';
import { createErrorResponse } from '../../apps/server/test/fakes/fake-model-server.ts';
import { expect, test } from './support/fixtures.ts';

/** Uses the quota as another device would, so the app's cached counter does not change. */
async function consumeAnalyses({ backend }, user, analysisCount) {
  const responses = await Promise.all(
    Array.from({ length: analysisCount }, () => fetchAnalysis(backend.server.url, user)),
  );
  expect(responses.every(({ ok }) => ok)).toBe(true);
}

async function restartApp(app) {
  await Promise.all([app.page.waitForResponse('**/usage'), app.page.goto('/')]);
}

function recordAnalysisRequests(page) {
  const requests: unknown[] = [];
  page.on('request', (request) => request.url().endsWith('/analyze') && requests.push(request));
  return requests;
}

test('acceptance 5: after 3 analyses, Analyze opens the Paywall with no request, and a purchase resumes it', async ({
  app,
  page,
}) => {
  await consumeAnalyses(app, await app.openAsNewUser(), 2);
  await app.pressButton('Add a meal');
  await expect(app.getText('1 of 3 free analyses left today')).toBeVisible();
  await app.pressButton('Close');
  await app.analyzePhoto();
  await app.saveMeal();

  // Only the stored counter can block the next analysis.
  await page.route('**/usage', (route) => route.abort());
  await page.reload();
  const requests = recordAnalysisRequests(page);
  await app.analyzePhoto();
  await expect(app.getText('You’ve used today’s free analyses. They start again at 12:00 AM.')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getText('0 of 3 free analyses left today')).toBeVisible();
  await app.pressButton('Analyze');
  await app.getRadio(/^Yearly.*Test purchase/).click();
  await expect(app.getText(/charged \$39\.99 a year\. The plan renews automatically/)).toBeVisible();
  expect(requests).toEqual([]);

  await page.unroute('**/usage');
  await app.pressButton('Subscribe for $39.99 a year');
  await expect(app.getTotal()).toHaveText('816 kcal');
  expect(requests).toHaveLength(1);
  await app.saveMeal();
  await app.pressButton('Settings');
  await expect(app.getText('Active until Jun 10, 2027')).toBeVisible();
});

test('acceptance 6: a subscriber with 10 analyses proceeds, until expiry brings back the free limit', async ({
  app,
  page,
  backend,
}) => {
  const user = await app.openAsNewUser({ premiumExpiresAt: new Date('2026-06-10T13:00:00Z') });
  await consumeAnalyses(app, user, 10);
  await restartApp(app);
  await app.analyzePhoto();
  await app.saveMeal();

  // The cached entitlement lapses while Capture is open, but the subscription has renewed.
  backend.modelServer.enqueueResponse(createErrorResponse(500));
  await app.analyzePhoto();
  await expect(app.getButton('Retry')).toBeVisible();
  await setPremiumGrant(backend.server.dependencies.database, user.email, new Date('2026-06-10T15:00:00Z'));
  await app.setTime('2026-06-10T14:00:00Z');
  await app.pressButton('Retry');
  await expect(app.getTotal()).toHaveText('816 kcal');
  expect(await app.getText('Premium is on').count()).toBe(0);
  await app.saveMeal();

  await app.setTime('2026-06-10T15:00:00Z');
  const requests = recordAnalysisRequests(page);
  await app.analyzePhoto();
  await app.pressButton('Keep photos and type it in');
  await expect(app.getText('No foods yet')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  expect(requests).toEqual([]);

  await app.setTime('2026-06-11T00:00:00Z');
  await restartApp(app);
  await app.pressButton('Add a meal');
  await expect(app.getText('3 of 3 free analyses left today')).toBeVisible();
});

test('the cached status lasts 24 hours while the server is unreachable', async ({ app, page }) => {
  await app.openAsNewUser({ premiumExpiresAt: new Date('2026-07-10T12:00:00Z') });
  await app.pressButton('Settings');
  const premiumStatus = app.getText('Active until Jul 10, 2026');
  await expect(premiumStatus).toBeVisible();

  // The status is shown before it is stored, and the database answers this later query after that write.
  await app.pressButton(/^Export diary/);
  await expect(app.getText('Nothing to export yet')).toBeVisible();

  await page.route('**/entitlement', (route) => route.abort());
  await app.setTime('2026-06-11T11:50:00Z');
  await page.reload();
  await expect(premiumStatus).toBeVisible();
  await app.setTime('2026-06-11T12:10:00Z');
  await page.reload();
  await expect(app.getText('3 of each a day')).toBeVisible();

  await page.unroute('**/entitlement');
  await app.pressButton('Restore purchases');
  await expect(premiumStatus).toBeVisible();
});
