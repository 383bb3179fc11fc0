import type { TestApp } from './test-app.ts';

/** Calls the auth routes from one IP address. */
export function createAuthClient({ app, mailer }: TestApp, remoteAddress = '127.0.0.1') {
  function post(route: string, payload?: object, token?: string) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return app.inject({ method: 'POST', url: `/auth/${route}`, payload, headers, remoteAddress });
  }

  function requestCode(email: string, password?: string) {
    return post(password ? 'sign-up' : 'request-code', { email, password, timezone: 'UTC' });
  }

  return {
    post,
    requestCode,
    /** Signs up when `password` is given. */
    async createChallenge(email: string, password?: string) {
      const { challengeId } = (await requestCode(email, password)).json<{ challengeId: string }>();
      return { challengeId, code: mailer.getLatestCode(email) };
    },
    submitWrongCode: ({ challengeId, code }: { challengeId: string; code: string }) =>
      post('verify-code', { challengeId, code: code === '000000' ? '000001' : '000000' }),
    signIn: (email: string, password: string) => post('sign-in', { email, password }),
    async isTokenValid(token: string) {
      const response = await app.inject({
        url: '/entitlement',
        headers: { authorization: `Bearer ${token}` },
      });
      return response.statusCode === 200;
    },
  };
}
