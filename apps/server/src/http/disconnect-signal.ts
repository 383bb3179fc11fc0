import type { FastifyReply } from 'fastify';
import { ApiError } from '../api-error.ts';

/** Returns a signal that aborts when the client disconnects before the response is sent. */
export function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const abortIfUnsent = (): void => {
    if (!response.writableEnded) controller.abort(new ApiError('invalid_request', 'the client disconnected'));
  };
  if (response.destroyed) abortIfUnsent();
  else response.once('close', abortIfUnsent);
  return controller.signal;
}
