import { deleteAccountRequestSchema, uuidSchema } from '@meal-logging/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { challenges, users } from '../../database/schema/auth.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { parseInput } from '../../http/parse-input.ts';
import { enqueueJob } from '../../jobs/enqueue-job.ts';
import { deleteAttemptsForEmail } from '../auth/attempt-limits.ts';
import { lockUser } from '../auth/lock-user.ts';
import { markTokensDeleted } from '../auth/sessions.ts';
import { reauthenticate } from '../auth/sign-in.ts';
import { deleteUserSubscriptions } from '../billing/subscription-retention.ts';
import { removeUserPhotoFiles } from '../photos/photo-files.ts';

const DELETE_FILES_JOB = 'delete-account-files';
const jobPayloadSchema = object({ userId: uuidSchema.required() });

export function registerAccountModule(app: FastifyInstance, dependencies: AppDependencies): void {
  const { APP_SECRET, PHOTO_DIRECTORY } = dependencies.config;

  app.delete('/account', { onRequest: app.authenticate }, async (request, reply) => {
    const credentials = parseInput(deleteAccountRequestSchema, request.body);
    const { id: userId, email } = request.user;

    await reauthenticate(dependencies, { ...credentials, email, ip: request.ip }, async (transaction) => {
      // Waits for the uploads, pushes and sign-ins in progress. Later ones find no user.
      await lockUser(transaction, userId, 'update');
      await markTokensDeleted(transaction, userId, dependencies.now());
      await deleteUserSubscriptions(transaction, userId);
      await transaction.delete(users).where(eq(users.id, userId));
      await transaction.delete(challenges).where(eq(challenges.email, email));
      await deleteAttemptsForEmail(transaction, APP_SECRET, email);
      await enqueueJob(transaction, DELETE_FILES_JOB, { userId });
    });

    await removeUserPhotoFiles(PHOTO_DIRECTORY, userId).catch((error: unknown) => {
      request.log.warn({ err: error }, `photo removal failed; ${DELETE_FILES_JOB} retries it`);
    });
    return reply.code(204).send();
  });

  app.backgroundJobs.push({
    name: DELETE_FILES_JOB,
    run: (payload) => removeUserPhotoFiles(PHOTO_DIRECTORY, jobPayloadSchema.validateSync(payload).userId),
  });
}
