import { usageResponseSchema } from '@meal-logging/domain';
import type { TestApp } from './test-app.ts';
import { createFormData, createTestPhoto } from './test-photo.ts';
import type { TestUser } from './test-user.ts';

interface AnalysisOptions {
  photos?: Uint8Array[];
  note?: string;
  dietTags?: string[];
  idempotencyKey?: string;
  mimeType?: string;
}

async function createAnalysisRequest(
  user: TestUser,
  { idempotencyKey, mimeType, ...fields }: AnalysisOptions,
) {
  return {
    method: 'POST' as const,
    headers: { ...user.headers, ...(idempotencyKey && { 'idempotency-key': idempotencyKey }) },
    body: createFormData({ photos: await createTestPhoto(), ...fields }, mimeType),
  };
}

export async function injectAnalysis({ app }: TestApp, user: TestUser, options: AnalysisOptions = {}) {
  return app.inject({ url: '/analyze', ...(await createAnalysisRequest(user, options)) });
}

/** For behaviour that needs a real socket. */
export async function fetchAnalysis(
  serverUrl: string,
  user: TestUser,
  options: AnalysisOptions = {},
  signal?: AbortSignal,
) {
  return fetch(`${serverUrl}/analyze`, { ...(await createAnalysisRequest(user, options)), signal });
}

export async function getUsage({ app }: TestApp, { headers }: TestUser) {
  return usageResponseSchema.validateSync((await app.inject({ url: '/usage', headers })).json(), {
    strict: true,
  });
}
