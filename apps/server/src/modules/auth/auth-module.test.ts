import { sessionResponseSchema } from '@meal-logging/domain';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { countStatusCodes, expectApiError } from '../../../test/api-assertions.ts';
import { createAuthClient } from '../../../test/auth-client.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestEmail, createTestUser } from '../../../test/test-user.ts';
import { authAttempts, challenges, sessions, users } from '../../database/schema/auth.ts';
import { reauthenticate } from './sign-in.ts';

const PASSWORD = 'plum-orchard-41';
const NEW_PASSWORD = 'barley-kettle-97';

const testApp = await createTestApp();
const { clock, database, mailer } = testApp;
const { post, requestCode, createChallenge, submitWrongCode, signIn, isTokenValid } =
  createAuthClient(testApp);
afterAll(() => testApp.close());

describe('sign-up', () => {
  it('creates the account only when the code is verified', async () => {
    const email = createTestEmail();
    const challenge = await createChallenge(email, PASSWORD);
    expectApiError(await signIn(email, PASSWORD), 'invalid_credentials');

    const session = sessionResponseSchema.validateSync((await post('verify-code', challenge)).json());
    expect(await isTokenValid(session.token)).toBe(true);
    const secondSession = (await signIn(`  ${email.toUpperCase()} `, PASSWORD)).json();
    expect(secondSession.user).toEqual({ id: session.user.id, email });
    expect(secondSession.token).not.toBe(session.token);
  });

  it('ignores the password of a challenge that was not verified', async () => {
    const email = createTestEmail();
    const ownChallenge = await createChallenge(email);
    await createChallenge(email, PASSWORD);
    expect((await post('verify-code', ownChallenge)).statusCode).toBe(200);
    expectApiError(await signIn(email, PASSWORD), 'invalid_credentials');
  });

  it('reveals an existing account only in the email', async () => {
    const { email } = await createTestUser(testApp, { password: PASSWORD });
    expect((await requestCode(email, NEW_PASSWORD)).json()).toEqual({ challengeId: expect.any(String) });
    expect(mailer.messages.at(-1).text).toContain('already have an account');
    expect((await signIn(email, NEW_PASSWORD)).body).toBe((await signIn(createTestEmail(), PASSWORD)).body);
    expect((await signIn(email, PASSWORD)).statusCode).toBe(200);
  });

  it.each([
    'password',
    'Password1',
    '12345678',
    '123456789',
    '1234567890',
    '87654321',
    'qwertyuiop',
    'iloveyou',
    '11111111',
    'abcd1234',
    'abcdefgh',
  ])('rejects the common password %s', async (password) =>
    expectApiError(await requestCode(createTestEmail(), password), 'weak_password'),
  );

  it.each([
    { password: 'short' },
    { email: 'no-at-sign' },
    { email: 'a@b.co\r\nBcc: c@d.co' },
    { timezone: 'Mars/Base' },
  ])('names the invalid field in %j', async (fields) => {
    const response = await post('sign-up', {
      email: createTestEmail(),
      password: PASSWORD,
      timezone: 'UTC',
      ...fields,
    });
    expectApiError(response, 'invalid_request', new RegExp(Object.keys(fields)[0]));
  });

  it('treats the NFC and NFD forms of a password as equal', async () => {
    const { email } = await createTestUser(testApp, { password: 'crème brûlée 김치'.normalize('NFD') });
    expect((await signIn(email, 'crème brûlée 김치'.normalize('NFC'))).statusCode).toBe(200);
  });
});

describe('codes', () => {
  it('accepts a code once among parallel requests', async () => {
    const challenge = await createChallenge(createTestEmail());
    const responses = await Promise.all(Array.from({ length: 6 }, () => post('verify-code', challenge)));
    expect(countStatusCodes(responses)).toEqual({ 200: 1, 400: 5 });
  });

  it('accepts a code typed with a space, after a wrong one', async () => {
    const challenge = await createChallenge(createTestEmail());
    expectApiError(await submitWrongCode(challenge), 'invalid_code');
    const code = `${challenge.code.slice(0, 3)} ${challenge.code.slice(3)}`;
    expect((await post('verify-code', { ...challenge, code })).statusCode).toBe(200);
  });

  it('rejects a code after 10 minutes', async () => {
    const challenge = await createChallenge(createTestEmail());
    clock.advanceTime({ minutes: 10 });
    expectApiError(await post('verify-code', challenge), 'invalid_code');
  });

  it('keeps the password and other tokens at a code sign-in', async () => {
    const { email, token } = await createTestUser(testApp, { password: PASSWORD });
    await post('verify-code', await createChallenge(email));
    expect(await isTokenValid(token)).toBe(true);
    expect((await signIn(email, PASSWORD)).statusCode).toBe(200);
  });

  it('resets the password and revokes other tokens, keeping the code when newPassword is weak', async () => {
    const { email, token } = await createTestUser(testApp, { password: PASSWORD });
    const challenge = await createChallenge(email);
    expectApiError(await post('verify-code', { ...challenge, newPassword: 'password' }), 'weak_password');

    const session = (await post('verify-code', { ...challenge, newPassword: NEW_PASSWORD })).json();
    expect([await isTokenValid(token), await isTokenValid(session.token)]).toEqual([false, true]);
    expectApiError(await signIn(email, PASSWORD), 'invalid_credentials');
    expect((await signIn(email, NEW_PASSWORD)).statusCode).toBe(200);
  });
});

describe('tokens', () => {
  it('revokes only the presented token at sign-out', async () => {
    const { email, token } = await createTestUser(testApp, { password: PASSWORD });
    const otherToken = (await signIn(email, PASSWORD)).json().token;
    expect((await post('sign-out', undefined, token)).statusCode).toBe(204);
    expect([await isTokenValid(token), await isTokenValid(otherToken)]).toEqual([false, true]);
  });

  it('expires a token 30 days after its last refresh', async () => {
    const { token } = await createTestUser(testApp);
    clock.advanceTime({ days: 30 });
    expectApiError(await post('refresh', { timezone: 'UTC' }, token), 'unauthorized');
  });

  it('extends a token by refresh for at most 365 days', async () => {
    const { token } = await createTestUser(testApp);
    for (let refreshCount = 0; refreshCount < 13; refreshCount++) {
      clock.advanceTime({ days: 28 });
      expect((await post('refresh', { timezone: 'Asia/Seoul' }, token)).json().token).toBe(token);
    }
    clock.advanceTime({ days: 1 });
    expect(await isTokenValid(token)).toBe(false);
  });
});

describe('reauthenticate', () => {
  const runReauthentication = (request, onVerified) =>
    reauthenticate(testApp.dependencies, { ...request, ip: '127.0.0.1' }, onVerified);

  it('accepts the password or a fresh code', async () => {
    const { email } = await createTestUser(testApp, { password: PASSWORD });
    const onVerified = vi.fn();
    await runReauthentication({ email, password: PASSWORD }, onVerified);
    await runReauthentication({ email, ...(await createChallenge(email)) }, onVerified);
    expect(onVerified).toHaveBeenCalledTimes(2);
  });

  it("rejects a wrong password and another address's code, and keeps the token", async () => {
    const { email, token } = await createTestUser(testApp);
    const onVerified = vi.fn();
    const otherChallenge = await createChallenge(createTestEmail());
    await expect(runReauthentication({ email, password: PASSWORD }, onVerified)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    await expect(runReauthentication({ email, ...otherChallenge }, onVerified)).rejects.toMatchObject({
      code: 'invalid_code',
    });
    expect(onVerified).not.toHaveBeenCalled();
    expect(await isTokenValid(token)).toBe(true);
  });
});

it('stores and logs no password, code or token', async () => {
  const email = createTestEmail();
  const { token } = (await post('verify-code', await createChallenge(email, PASSWORD))).json();
  const { code } = await createChallenge(email, PASSWORD);

  const rows = await Promise.all([users, sessions, challenges].map((table) => database.select().from(table)));
  expect(JSON.stringify(rows) + testApp.logLines.join()).not.toMatch(
    new RegExp(`${PASSWORD}|${token}|\\b${code}\\b`),
  );
  const [user] = await database.select().from(users).where(eq(users.email, email));
  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('deletes only expired rows in the cleanup job', async () => {
  for (const days of [31, 0]) {
    await createChallenge((await createTestUser(testApp)).email);
    clock.advanceTime({ days });
  }
  await testApp.runJob('delete-expired-auth-rows');
  expect(
    await Promise.all([sessions, challenges, authAttempts].map((table) => database.$count(table))),
  ).toEqual([1, 1, 1]);
});
