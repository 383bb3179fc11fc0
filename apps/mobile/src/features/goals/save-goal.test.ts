import { createTestGoal } from '@meal-logging/domain/test';
import { expect, it } from 'vitest';
import { openSqlJsDriver } from '../../../test/fakes/sql-js-driver';
import { Database } from '../../database/database';
import { RecordRepository } from '../../database/record-repository';
import { saveGoal } from './save-goal';

it('keeps earlier goals and overwrites one that is dated tomorrow', async () => {
  const records = new RecordRepository(await Database.open(await openSqlJsDriver()), 'user');
  await records.putAll(
    'goal',
    ['2026-06-01', '2026-06-11'].map((effectiveDate) => createTestGoal({ effectiveDate })),
  );
  await saveGoal(records, createTestGoal({ effectiveDate: '2026-06-10', kcalTarget: 1700 }));
  expect((await records.list('goal')).map((goal) => goal.kcalTarget)).toEqual([2000, 1700, 1700]);
});
