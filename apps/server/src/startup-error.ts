/** A missing prerequisite or an invalid setting. Its message is complete, so it is printed without a stack trace. */
export class StartupError extends Error {}

/** A rejection handler for entry points. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
