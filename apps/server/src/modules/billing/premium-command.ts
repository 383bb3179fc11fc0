import { exitOnStartupError } from '../../startup-error.ts';
import { runPremiumCommand } from './run-premium-command.ts';

console.log(
  await runPremiumCommand(process.argv.slice(2), process.env, new Date()).catch(exitOnStartupError),
);
