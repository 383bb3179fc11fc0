import sharp from 'sharp';
import { createTestPhoto } from '../../apps/server/test/test-photo.ts';
import { expect, test } from './support/fixtures.ts';

test('a new meal takes no stale date from Home, a removed photo or an open Capture', async ({
  app,
  page,
}) => {
  async function resumeAt(instant: string) {
    await app.setTime(instant);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  await app.openAsNewUser();
  await app.pressButton('Previous day');
  await app.pressButton('Add a meal');
  await expect(page.getByRole('heading', { name: 'Add a meal · Yesterday' })).toBeVisible();
  await app.pressButton('Close');
  await resumeAt('2026-06-10T13:00:00Z');
  await expect(page.getByRole('heading', { name: /Today/ })).toBeVisible();

  const photo = await sharp(await createTestPhoto())
    .withExif({ IFD2: { DateTimeOriginal: '2026:06:06 19:10:00' } })
    .toBuffer();
  await app.pressButton('Add a meal');
  await app.choosePhotos([photo]);
  await expect(page.getByRole('heading', { name: 'Add a meal · Jun 6' })).toBeVisible();
  await app.pressButton('Remove photo 1');
  await expect(page.getByRole('heading', { name: 'Add a meal', exact: true })).toBeVisible();

  await resumeAt('2026-06-11T19:15:00Z');
  await app.enterFood({ name: 'Soup', kcal: 150 });
  await expect(app.getButton(/^Dinner · 7:1\d PM$/)).toBeVisible();
});
