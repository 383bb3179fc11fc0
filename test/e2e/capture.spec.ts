import sharp from 'sharp';
import { createCompletion } from '../../apps/server/test/fakes/fake-model-server.ts';
import { createTestPhoto } from '../../apps/server/test/test-photo.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 2: with three photos, adding is disabled and the limit is shown', async ({ app, page }) => {
  await app.openAsNewUser();
  await app.pressButton('Add a meal');
  const photo = await createTestPhoto();
  await app.choosePhotos([photo], 'Camera');
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await app.choosePhotos([photo, photo, photo]);

  await expect(app.getText(/^Up to 3 photos$/)).toBeVisible();
  await expect(app.getText('the extra ones were left out')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo \d/ })).toHaveCount(3);
  await expect(app.getButton('Camera')).toBeDisabled();
  await expect(app.getButton('Gallery')).toBeDisabled();

  await app.pressButton('Remove photo 2');
  await expect(app.getButton('Gallery')).toBeEnabled();
});

test('sends an upright photo of 1,280 px without metadata, and takes its capture time', async ({
  app,
  page,
  backend,
}) => {
  await app.openAsNewUser();
  const photo = await sharp(await createTestPhoto({ width: 4000, height: 3000 }))
    .withExif({ IFD2: { DateTimeOriginal: '2026:06:09 19:20:00' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  // Playwright does not expose the file parts of a request.
  const sentBytes = page.evaluate(
    () =>
      new Promise<number[]>((resolve) => {
        const originalFetch = window.fetch;
        window.fetch = async (url, init) => {
          if (url === '/analyze') resolve([...(await init.body.get('photos').bytes())]);
          return originalFetch(url, init);
        };
      }),
  );
  await app.pressButton('Add a meal');
  await app.choosePhotos([photo]);
  await app.getField('Note (optional)').fill('tofu, not chicken');
  await app.pressButton('Analyze');

  const metadata = await sharp(Buffer.from(await sentBytes)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 960, height: 1280 });
  expect(metadata.exif).toBeUndefined();
  await expect(app.getButton('Dinner · Yesterday · 7:20 PM')).toBeVisible();
  expect(JSON.stringify(backend.modelServer.requests[0].body)).toContain('tofu, not chicken');
  await app.saveMeal();
  await expect(page.getByRole('heading', { name: /Yesterday/ })).toBeVisible();
  await app.expectRingKcal('816');
});

test('each failure has its own message and keeps the draft', async ({ app, page, context, backend }) => {
  const { email } = await app.openAsNewUser();
  await app.pressButton('Add a meal');
  await app.choosePhotos([Buffer.from('not an image'), await createTestPhoto()]);
  await expect(app.getText('That file couldn’t be read as a photo.')).toBeVisible();

  await context.setOffline(true);
  await app.pressButton('Analyze');
  await expect(app.getText("You're offline — add foods manually or try later.")).toBeVisible();
  await context.setOffline(false);

  await page.route('**/analyze', (route) => route.abort(), { times: 1 });
  await app.pressButton('Retry');
  await expect(app.getText('Can’t reach the server.')).toBeVisible();

  backend.modelServer.enqueueResponse(createCompletion('Sorry, no JSON.'));
  await app.pressButton('Retry');
  await expect(app.getText('didn’t come through properly')).toBeVisible();

  await backend.server.dependencies.database.execute('delete from sessions');
  await app.pressButton('Retry');
  await expect(app.getText('Your sign-in has expired.')).toBeVisible();
  await app.signIn(email);
  await app.pressButton(/Not analyzed yet/);
  await expect(app.getButton('Retry')).toBeVisible();
  await expect(app.getText('Your sign-in has expired.')).toBeHidden();

  await app.pressButton('Close');
  await app.pressButton('Keep for later');
  await app.expectRingKcal('0');
  await page.reload();
  await app.pressButton(/Not analyzed yet/);
  await app.pressButton('Enter manually');
  await expect(app.getText('No foods yet')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
});

test('an analysis can be canceled, and one whose response is lost in a restart is charged once', async ({
  app,
  page,
  request,
  backend,
}) => {
  const { headers } = await app.openAsNewUser();
  const deferred = backend.modelServer.deferResponse();
  await app.analyzePhoto();
  const modelRequest = await deferred.receivedRequest;
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await app.pressButton('Cancel');
  await modelRequest.closed;

  await page.evaluate(() => {
    const originalFetch = window.fetch;
    window.fetch = (url, init) =>
      originalFetch(url, init).then((response) =>
        url === '/analyze' ? new Promise(() => undefined) : response,
      );
  });
  const response = page.waitForResponse('**/analyze');
  await app.pressButton('Analyze');
  expect((await response).status()).toBe(200);
  await page.reload();

  await expect(app.getTotal()).toHaveText('816 kcal');
  expect(backend.modelServer.requests).toHaveLength(2);
  expect(await (await request.get('/usage', { headers })).json()).toMatchObject({ analyses: 1 });
});

test('a second tab waits until the first one closes', async ({ app, page, context }) => {
  await app.openAsNewUser();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await page.close();
  await expect(secondPage.getByRole('button', { name: 'Add a meal' })).toBeVisible();
});
