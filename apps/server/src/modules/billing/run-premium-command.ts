import { parseArgs } from 'node:util';
import { emailSchema } from '@meal-logging/domain';
import { addHours } from 'date-fns/addHours';
import { number, object, string, type InferType } from 'yup';
import { parseConfig, type Environment } from '../../config.ts';
import { createDatabase } from '../../database/database.ts';
import { migrateDatabase } from '../../database/migrate.ts';
import { createLogger } from '../../logger.ts';
import { StartupError } from '../../startup-error.ts';
import { setPremiumGrant } from './premium-grants.ts';

const USAGE = 'Usage: npm run premium -- grant EMAIL [--days N]\n       npm run premium -- revoke EMAIL';

const commandSchema = object({
  action: string().oneOf(['grant', 'revoke']).required(),
  email: emailSchema,
  days: number().typeError('days must be an integer').integer().min(1).max(36_500).default(365),
});

function parseCommand(args: string[]): InferType<typeof commandSchema> {
  try {
    const { positionals, values } = parseArgs({
      args,
      allowPositionals: true,
      options: { days: { type: 'string' } },
    });
    if (positionals.length !== 2) throw new Error(`Expected 2 arguments, received ${positionals.length}`);
    return commandSchema.validateSync({ action: positionals[0], email: positionals[1], ...values });
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n${USAGE}`);
  }
}

/** Returns the line to print. */
export async function runPremiumCommand(
  args: string[],
  environment: Environment,
  now: Date,
): Promise<string> {
  const { action, email, days } = parseCommand(args);
  const { DATABASE_URL } = parseConfig(environment, ['DATABASE_URL']);
  await migrateDatabase(DATABASE_URL);
  const database = createDatabase(DATABASE_URL, 1, createLogger('silent'));
  const expiresAt = action === 'grant' ? addHours(now, days * 24) : null;
  const user = await setPremiumGrant(database, email, expiresAt).finally(() => database.$client.end());

  if (!user) throw new StartupError(`No account has the email address ${email}.`);
  const { premiumExpiresAt } = user;
  if (!premiumExpiresAt || premiumExpiresAt <= now) return `${email} is on the free plan.`;
  const source = expiresAt && expiresAt >= premiumExpiresAt ? '' : ', through a store subscription';
  return `${email} is premium until ${premiumExpiresAt.toISOString()}${source}.`;
}
