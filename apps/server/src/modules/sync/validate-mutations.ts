import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { getRecordKeys, recordSchemas, uuidSchema } from '@meal-logging/domain';
import { mutationSchema, type Mutation, type SyncResponse } from '@meal-logging/domain/sync';
import { ApiError } from '../../api-error.ts';
import { parseInput } from '../../http/parse-input.ts';
import { getBaseTimeMs } from './resolve-mutation.ts';

export interface ValidMutation extends Mutation {
  /** Validation changed `data`, for example by trimming a name. */
  isNormalized: boolean;
}

/** The longest that validation runs without letting other requests proceed. */
const TIME_SLICE_MS = 5;
/** JSON.stringify escapes these two, which PostgreSQL's text and jsonb types cannot hold. */
const NUL_OR_LONE_SURROGATE_PATTERN = /(?<!\\)(\\\\)*\\u(0000|d[89a-f])/;
/** The schema accepts the years 0 to 9999. Near either end, an instant does not survive storage. */
const MAX_INSTANT_MS = Date.UTC(9000);
const mealIdSchema = uuidSchema.required().label('id');

function validateMutation(input: unknown): ValidMutation {
  const mutation = parseInput(mutationSchema, input);
  const { type, id } = mutation;
  if (type === 'meal') parseInput(mealIdSchema, id);
  const baseTimeMs = getBaseTimeMs(mutation);
  if (!(baseTimeMs >= 0 && baseTimeMs < MAX_INSTANT_MS)) {
    throw new ApiError('invalid_request', 'baseWrittenAt must be a writtenAt that the server returned');
  }
  if (mutation.data === null) return { ...mutation, isNormalized: false };

  const data = parseInput(recordSchemas[type], mutation.data);
  const expectedId = getRecordKeys(type, data).id;
  if (id !== expectedId) throw new ApiError('invalid_request', `id must be ${expectedId}, received ${id}`);
  if (NUL_OR_LONE_SURROGATE_PATTERN.test(JSON.stringify(data))) {
    throw new ApiError('invalid_request', 'data contains a NUL character or malformed text');
  }
  const isNormalized = !isDeepStrictEqual(data, mutation.data);
  return { ...mutation, data: isNormalized ? data : mutation.data, isNormalized };
}

export async function validateMutations(
  inputs: readonly { sequence: number }[],
): Promise<{ mutations: ValidMutation[]; rejections: SyncResponse['rejections'] }> {
  const mutations: ValidMutation[] = [];
  const rejections: SyncResponse['rejections'] = [];
  let sliceStartMs = performance.now();
  for (const input of inputs) {
    try {
      mutations.push(validateMutation(input));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      rejections.push({ sequence: input.sequence, message: error.message });
    }
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
  }
  return { mutations, rejections };
}
