import * as account from './account';
import * as analysis from './analysis';
import * as auth from './auth';
import * as billing from './billing';
import * as capture from './capture';
import * as common from './common';
import * as errors from './errors';
import * as goals from './goals';
import * as meals from './meals';
import * as pet from './pet';
import * as recommendations from './recommendations';
import * as reminders from './reminders';
import * as reports from './reports';
import * as review from './review';
import * as settings from './settings';
import * as startup from './startup';
import * as transfer from './transfer';

/** Each export of each file is a top-level key of the catalog. */
export const en = {
  ...account,
  ...analysis,
  ...auth,
  ...billing,
  ...capture,
  ...common,
  ...errors,
  ...goals,
  ...meals,
  ...pet,
  ...recommendations,
  ...reminders,
  ...reports,
  ...review,
  ...settings,
  ...startup,
  ...transfer,
};
