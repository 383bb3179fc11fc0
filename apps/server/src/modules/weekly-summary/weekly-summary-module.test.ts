import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '@meal-logging/domain';
import { createTestFood, createTestGoal, createTestMeal } from '@meal-logging/domain/test';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestEmail, createTestUser } from '../../../test/test-user.ts';
import { users } from '../../database/schema/auth.ts';
import { weeklySummaries } from '../../database/schema/weekly-summary.ts';
import { writeRecords } from '../sync/write-records.ts';
import { enqueueDueSummaries } from './enqueue-summaries.ts';
import { createUnsubscribeToken } from './unsubscribe-token.ts';

const PUBLIC_URL = 'https://diary.example.com';
const SEND_TIME = '2026-06-15T09:00:00Z';
const NEXT_SEND_TIME = '2026-06-22T09:00:00Z';

const testApp = await createTestApp({ environment: { PUBLIC_URL } });
const { app, clock, config, database, dependencies, mailer } = testApp;
afterAll(() => testApp.close());

beforeEach(async () => {
  await database.delete(users);
  clock.setTime('2026-06-01T00:00:00Z');
  mailer.messages.length = 0;
  mailer.isAvailable = true;
});

function createMeal(localDate, kcal = 500, changes = {}) {
  const food = createTestFood({ kcal, carbsG: kcal / 8, proteinG: kcal / 16, fatG: kcal / 36 });
  return createTestMeal({ localDate, foods: [food], ...changes });
}

async function createRecipient({
  meals = [createMeal('2026-06-10')],
  goals = [createTestGoal()],
  settings,
  timezone,
} = {}) {
  const user = await createTestUser(testApp, { timezone });
  await writeRecords(dependencies, user.id, 'goal', goals);
  await writeRecords(dependencies, user.id, 'meal', meals);
  if (settings) await writeRecords(dependencies, user.id, 'settings', [{ ...DEFAULT_SETTINGS, ...settings }]);
  return { ...user, unsubscribePath: `/unsubscribe/${createUnsubscribeToken(config.APP_SECRET, user.id)}` };
}

/** Runs the scheduled job and every waiting retry, and returns the date range of each email sent so far. */
async function runJobsAt(instant) {
  clock.setTime(instant);
  await database.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
  );
  await testApp.runJob('enqueue-weekly-summaries');
  return mailer.messages.map(({ subject }) => subject.split(': ')[1]);
}

describe('scheduling', () => {
  it("sends once a week, at Monday 09:00 in each user's time zone", async () => {
    const meals = [createMeal('2026-06-14'), createMeal('2026-06-15')];
    const seoulUser = await createRecipient({ timezone: 'Asia/Seoul', meals });
    const utcUser = await createRecipient();
    expect(await runJobsAt('2026-06-14T23:45:00Z')).toEqual([]);
    expect(await runJobsAt('2026-06-15T00:00:00Z')).toHaveLength(1);
    expect(await runJobsAt('2026-06-15T08:45:00Z')).toHaveLength(1);
    expect(await runJobsAt(SEND_TIME)).toHaveLength(2);
    expect(await runJobsAt(NEXT_SEND_TIME)).toEqual(['Jun 8 – Jun 14', 'Jun 8 – Jun 14', 'Jun 15 – Jun 21']);
    expect(mailer.messages.map(({ to }) => to)).toEqual([seoulUser.email, utcUser.email, seoulUser.email]);
  });

  it('sends only to users who have the email on and a meal in that week', async () => {
    await createRecipient({ settings: { weeklyEmail: false } });
    await createRecipient({ meals: [createMeal('2026-06-07'), createMeal('2026-06-15')] });
    const { email } = await createRecipient({ settings: { weeklyReport: false } });
    await runJobsAt(SEND_TIME);
    expect(mailer.messages.map(({ to }) => to)).toEqual([email]);
  });

  it('skips an account that was created after the send time', async () => {
    clock.setTime('2026-06-17T12:00:00Z');
    await createRecipient();
    expect(await runJobsAt('2026-06-17T12:15:00Z')).toEqual([]);
  });

  it('sends only the latest week after downtime', async () => {
    await createRecipient({ meals: [createMeal('2026-06-03'), createMeal('2026-06-10')] });
    expect(await runJobsAt('2026-06-18T16:30:00Z')).toEqual(['Jun 8 – Jun 14']);
  });

  it('does not repeat a week after a time zone change or a repeated job', async () => {
    const { id } = await createRecipient({ meals: [createMeal('2026-06-03'), createMeal('2026-06-10')] });
    await runJobsAt(SEND_TIME);
    await testApp.runJob('send-weekly-summary', { userId: id, weekStart: '2026-06-08' });
    await database.update(users).set({ timezone: 'America/Los_Angeles' });
    await runJobsAt('2026-06-15T10:00:00Z');
    expect(await runJobsAt('2026-06-15T16:00:00Z')).toEqual(['Jun 8 – Jun 14']);
  });

  it('sends each email once when replicas run concurrently', async () => {
    const environment = { PUBLIC_URL, DATABASE_URL: config.DATABASE_URL };
    const replica = await createTestApp({ environment, now: clock.now, mailer });
    onTestFinished(() => replica.close());
    const recipients = await Promise.all(Array.from({ length: 12 }, () => createRecipient()));
    clock.setTime(SEND_TIME);
    const replicas = [testApp, replica, testApp, replica];
    await Promise.all(replicas.map((instance) => enqueueDueSummaries(instance.database, clock.now())));
    expect(await database.$count(sql`graphile_worker.jobs`)).toBe(recipients.length);
    await Promise.all(replicas.map((instance) => instance.runJob('enqueue-weekly-summaries')));
    expect(mailer.messages.map(({ to }) => to).sort()).toEqual(recipients.map(({ email }) => email).sort());
  });

  it('claims the week for more users than one batch holds, and enqueues only those with a meal', async () => {
    await createRecipient();
    const createUser = () => ({ email: createTestEmail(), timezone: 'UTC', createdAt: clock.now() });
    await database.insert(users).values(Array.from({ length: 450 }, createUser));
    await enqueueDueSummaries(database, new Date(SEND_TIME));
    expect(await database.$count(weeklySummaries)).toBe(451);
    expect(await database.$count(sql`graphile_worker.jobs`)).toBe(1);
    expect(await runJobsAt(SEND_TIME)).toHaveLength(1);
  });

  it('retries after an SMTP failure, unless the user has unsubscribed since', async () => {
    const [recipient, unsubscriber] = [await createRecipient(), await createRecipient()];
    mailer.isAvailable = false;
    expect(await runJobsAt(SEND_TIME)).toEqual([]);
    await app.inject({ method: 'POST', url: unsubscriber.unsubscribePath });
    mailer.isAvailable = true;
    await runJobsAt('2026-06-15T09:15:00Z');
    expect(mailer.messages.map(({ to }) => to)).toEqual([recipient.email]);
  });
});

describe('content', () => {
  it('states each local day against its own target, in both parts', async () => {
    const { unsubscribePath } = await createRecipient({
      goals: [
        createTestGoal({ kcalTarget: 2200 }),
        createTestGoal({ effectiveDate: '2026-06-09', kcalTarget: 1800 }),
      ],
      meals: [
        createMeal('2026-06-08', 2100),
        // 00:30 in Berlin and 23:30 in Los Angeles.
        createMeal('2026-06-12', 400, { eatenAt: '2026-06-11T22:30:00.000Z', utcOffsetMinutes: 120 }),
        createMeal('2026-06-12', 800, { eatenAt: '2026-06-13T06:30:00.000Z', utcOffsetMinutes: -420 }),
        createMeal('2026-06-14', 2100),
      ],
    });
    await runJobsAt(SEND_TIME);
    const [{ text, html, headers }] = mailer.messages;
    expect(text).toContain('3 of 7 days logged\nDaily average: 1,800 of 1,933 kcal');
    expect(text).toContain('Mon 8: 2,100 of 2,200 kcal\nTue 9: nothing logged');
    expect(text).toContain(
      'Fri 12: 1,200 of 1,800 kcal\nSat 13: nothing logged\nSun 14: 2,100 of 1,800 kcal, a bit over',
    );
    expect(text).toContain('Carbs: 50% (target 50%)\nProtein: 25% (target 20%)\nFat: 25% (target 30%)');
    for (const fragment of [
      '1,800 kcal',
      '3 of 7 days logged',
      '>1,200<',
      `href="${PUBLIC_URL}${unsubscribePath}"`,
    ]) {
      expect(html).toContain(fragment);
    }
    expect(headers).toMatchObject({
      'List-Unsubscribe': `<${PUBLIC_URL}${unsubscribePath}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    });
  });

  it('has no link when PUBLIC_URL is unset', async () => {
    const environment = { DATABASE_URL: config.DATABASE_URL };
    const replica = await createTestApp({
      environment,
      now: clock.now,
      mailer,
      webDirectory: config.PHOTO_DIRECTORY,
    });
    onTestFinished(() => replica.close());
    await createRecipient();
    clock.setTime(SEND_TIME);
    await replica.runJob('enqueue-weekly-summaries');
    const [{ text, html, headers }] = mailer.messages;
    for (const part of [text, html])
      expect(part).toContain('You can turn this email off in the app’s Settings');
    expect(text + html + Object.keys(headers)).not.toMatch(/http|href|Unsubscribe/);
  });

  it('omits the macros for a week with only water', async () => {
    await createRecipient({ meals: [createMeal('2026-06-10', 0)] });
    await runJobsAt(SEND_TIME);
    const [{ text, html }] = mailer.messages;
    expect(text).toContain('1 of 7 days logged\nDaily average: 0 of 2,000 kcal');
    expect(text + html).not.toMatch(/\bNaN\b|macros/);
  });
});

describe('/unsubscribe/:token', () => {
  async function pullSettings({ headers }) {
    const payload = { deviceId: randomUUID(), mutations: [] };
    const response = await app.inject({ method: 'POST', url: '/sync', headers, payload });
    return response.json().changes.find((change) => change.type === 'settings')?.data;
  }

  it.each([
    ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--\r\n',
    ],
  ])('turns off only weeklyEmail for a POST of %s', async (contentType, payload) => {
    const settings = { ...DEFAULT_SETTINGS, lunchEnabled: true, lunchTime: '13:15' };
    const user = await createRecipient({ settings });
    const request = {
      method: 'POST',
      url: user.unsubscribePath,
      headers: { 'content-type': contentType },
      payload,
    };
    const responses = await Promise.all([app.inject(request), app.inject(request)]);
    expect(responses.map((response) => response.statusCode)).toEqual([200, 200]);
    expect(await pullSettings(user)).toEqual({ ...settings, weeklyEmail: false });
    expect(await runJobsAt(SEND_TIME)).toEqual([]);
  });

  it('only shows a confirmation for a GET', async () => {
    const user = await createRecipient();
    expect((await app.inject(user.unsubscribePath)).body).toContain('<form method="post"');
    expect(await pullSettings(user)).toBeUndefined();
  });

  it("returns 404 for a truncated token and for another user's signature", async () => {
    const [user, otherUser] = [await createRecipient(), await createRecipient()];
    for (const url of [
      user.unsubscribePath.slice(0, -1),
      otherUser.unsubscribePath.replace(otherUser.id, user.id),
    ]) {
      expect((await app.inject({ method: 'POST', url })).statusCode).toBe(404);
    }
    expect(await pullSettings(user)).toBeUndefined();
  });

  it('succeeds for a deleted account', async () => {
    const { unsubscribePath } = await createRecipient();
    await database.delete(users);
    expect((await app.inject({ method: 'POST', url: unsubscribePath })).statusCode).toBe(200);
  });
});
