import { afterAll, expect, it } from 'vitest';
import { countStatusCodes, expectApiError } from '../../../test/api-assertions.ts';
import { createAuthClient } from '../../../test/auth-client.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestEmail, createTestUser } from '../../../test/test-user.ts';

const PASSWORD = 'plum-orchard-41';

const testApp = await createTestApp();
const client = createAuthClient(testApp);
afterAll(() => testApp.close());

async function sendInParallel(length, sendRequest) {
  return countStatusCodes(await Promise.all(Array.from({ length }, (_, index) => sendRequest(index))));
}

it('sends 5 codes in a rolling hour for one address and IP', async () => {
  const email = createTestEmail();
  await client.requestCode(email);
  testApp.clock.advanceTime({ minutes: 30 });
  expect(await sendInParallel(8, () => client.requestCode(email))).toEqual({ 200: 4, 429: 4 });
  testApp.clock.advanceTime({ minutes: 30 });
  expect(await sendInParallel(2, () => client.requestCode(email))).toEqual({ 200: 1, 429: 1 });
});

it('sends 20 codes an hour for one address across IPs', async () => {
  const email = createTestEmail();
  const counts = await sendInParallel(22, (index) =>
    createAuthClient(testApp, `192.0.2.${index}`).requestCode(email),
  );
  expect(counts).toEqual({ 200: 20, 429: 2 });
});

it.each([
  ['false', { 200: 5, 429: 1 }],
  ['1', { 200: 6 }],
  ['192.0.2.200, 127.0.0.0/8', { 200: 6 }],
])('applies X-Forwarded-For according to TRUST_PROXY=%s', async (TRUST_PROXY, expectedCounts) => {
  const replica = await createTestApp({
    environment: { DATABASE_URL: testApp.config.DATABASE_URL, TRUST_PROXY },
  });
  const payload = { email: createTestEmail(), timezone: 'UTC' };
  const counts = await sendInParallel(6, (index) =>
    replica.app.inject({
      method: 'POST',
      url: '/auth/request-code',
      payload,
      headers: { 'x-forwarded-for': `192.0.2.${index}` },
    }),
  );
  await replica.close();
  expect(counts).toEqual(expectedCounts);
});

it('does not count codes that the SMTP server refused', async () => {
  const email = createTestEmail();
  testApp.mailer.isAvailable = false;
  for (let index = 0; index < 6; index++) expectApiError(await client.requestCode(email), 'mail_unavailable');
  testApp.mailer.isAvailable = true;
  expect((await client.requestCode(email)).statusCode).toBe(200);
});

it('counts the addresses of an IPv6 /64 network as one IP', async () => {
  const email = createTestEmail();
  const requestCode = (ip) => createAuthClient(testApp, ip).requestCode(email);
  for (const host of [1, 2, 3, 4, 5]) await requestCode(`2001:db8:0:1::${host}`);
  expectApiError(await requestCode('2001:db8:0:1:ffff::6'), 'rate_limited');
  expect((await requestCode('2001:db8:0:2::1')).statusCode).toBe(200);
});

it('limits code failures across challenges, without affecting the password or tokens', async () => {
  const { email, token } = await createTestUser(testApp, { password: PASSWORD });
  const challenge = await client.createChallenge(email);
  expect(await sendInParallel(15, () => client.submitWrongCode(challenge))).toEqual({ 400: 10, 429: 5 });

  expectApiError(await client.post('verify-code', await client.createChallenge(email)), 'rate_limited');
  expect((await client.signIn(email, PASSWORD)).statusCode).toBe(200);
  expect(await client.isTokenValid(token)).toBe(true);
});

it('limits code failures to 30 a day for one address and IP', async () => {
  const email = createTestEmail();
  for (const expectedStatusCode of [400, 400, 400, 429]) {
    const challenge = await client.createChallenge(email);
    expect(await sendInParallel(10, () => client.submitWrongCode(challenge))).toEqual({
      [expectedStatusCode]: 10,
    });
    testApp.clock.advanceTime({ hours: 1 });
  }
});

it('limits password failures without affecting codes or other IPs', async () => {
  const { email } = await createTestUser(testApp, { password: PASSWORD });
  expect(await sendInParallel(12, () => client.signIn(email, 'wrong'))).toEqual({ 401: 10, 429: 2 });

  expectApiError(await client.signIn(email, PASSWORD), 'rate_limited');
  expect((await createAuthClient(testApp, '192.0.2.1').signIn(email, PASSWORD)).statusCode).toBe(200);
  expect((await client.post('verify-code', await client.createChallenge(email))).statusCode).toBe(200);
});

it('limits an address without an account in the same way', async () => {
  const email = createTestEmail();
  expect(await sendInParallel(12, () => client.signIn(email, 'wrong'))).toEqual({ 401: 10, 429: 2 });
});

it('does not count successful sign-ins', async () => {
  const { email } = await createTestUser(testApp, { password: PASSWORD });
  for (let index = 0; index < 11; index++)
    expect((await client.signIn(email, PASSWORD)).statusCode).toBe(200);
});
