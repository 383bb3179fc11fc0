import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Has no default, because every instant comes from the injected clock. */
export function createInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, mode: 'date' });
}
