import * as account from './account';
import * as analysis from './analysis';
import * as auth from './auth';
import * as capture from './capture';
import * as common from './common';
import * as errors from './errors';
import * as goals from './goals';
import * as meals from './meals';
import * as review from './review';
import * as settings from './settings';

/** Each export of each file is a top-level key of the catalog. */
export const en = {
  ...account,
  ...analysis,
  ...auth,
  ...capture,
  ...common,
  ...errors,
  ...goals,
  ...meals,
  ...review,
  ...settings,
};
