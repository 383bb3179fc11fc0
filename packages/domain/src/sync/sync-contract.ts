import { array, boolean, mixed, number, object, string, type InferType } from 'yup';
import { instantSchema, uuidSchema } from '../input/field-schemas.ts';
import { recordSchemas, type RecordType } from '../records/record-types.ts';
import { localDateSchema } from '../time/local-date.ts';
import { MAX_PAGE_RECORD_COUNT } from './sync-page.ts';

const counterSchema = number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER);
/** Null is a tombstone. The server checks the contents against `recordSchemas` once, when they are written. */
const recordDataSchema = mixed<object>().nullable().defined();

const cursorSchema = object({
  /** The device has every change up to this version. */
  version: counterSchema,
  /**
   * The newest version at the time of the response, and the mutation that made it. It is ahead of `version` between
   * pages, so that it covers the writes that were acknowledged but not yet pulled.
   */
  head: object({ version: counterSchema, mutationId: uuidSchema.required() }).required(),
})
  .nullable()
  .default(null);
export type SyncCursor = NonNullable<InferType<typeof cursorSchema>>;

export const mutationSchema = object({
  /** Increases with each write on a device. */
  sequence: counterSchema,
  type: string()
    .oneOf(Object.keys(recordSchemas) as RecordType[])
    .required(),
  id: string()
    .required()
    .matches(/^[\w:-]{1,64}$/),
  data: recordDataSchema,
  /** The `writtenAt` of the server's state that the device had when it wrote. */
  baseWrittenAt: instantSchema.nullable().default(null),
  /** True for a copy of that state, which the device returns to a server that was restored from a backup. */
  isResend: boolean().default(false),
});
export type Mutation = InferType<typeof mutationSchema>;

export const syncRequestSchema = object({
  deviceId: uuidSchema.required(),
  cursor: cursorSchema,
  /** Each is checked against `mutationSchema` separately, so that an invalid one blocks no other. */
  mutations: array(mixed((value): value is Mutation => Number.isSafeInteger(value?.sequence)).required())
    .max(MAX_PAGE_RECORD_COUNT)
    .default([]),
  /** If more than one page is outstanding, asks for goals, settings and the meals from `startDate` instead. */
  priority: object({ startDate: localDateSchema }).nullable().default(null),
});
export type SyncRequest = InferType<typeof syncRequestSchema>;

const serverRecordSchema = object({
  /** Not checked against the known types: a device keeps the records that a newer release wrote. */
  type: string<RecordType>().required(),
  id: string().required(),
  localDate: string().nullable().defined(),
  data: recordDataSchema,
  writtenAt: string().required(),
});
export type ServerRecord = InferType<typeof serverRecordSchema>;

const acknowledgementSchema = object({
  sequence: counterSchema,
  writtenAt: string().required(),
  /** The server's state of the record, if that differs from the mutation. */
  record: serverRecordSchema.nullable().default(null),
});
export type Acknowledgement = InferType<typeof acknowledgementSchema>;

export const syncResponseSchema = object({
  /** The server does not know `cursor.head`, so it was restored from a backup. It applied no mutation. */
  isResetRequired: boolean().required(),
  acknowledgements: array(acknowledgementSchema).required(),
  rejections: array(object({ sequence: counterSchema, message: string().required() })).required(),
  /** The photos of the acknowledged meals for which the server has no file. */
  missingPhotos: array(object({ mealId: uuidSchema.required(), photoId: uuidSchema.required() })).required(),
  changes: array(serverRecordSchema).required(),
  cursor: cursorSchema,
  hasMore: boolean().required(),
}).strict();
export type SyncResponse = InferType<typeof syncResponseSchema>;

export const EMPTY_SYNC_RESPONSE: SyncResponse = {
  isResetRequired: false,
  acknowledgements: [],
  rejections: [],
  missingPhotos: [],
  changes: [],
  cursor: null,
  hasMore: false,
};
