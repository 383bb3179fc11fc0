import type { MailMessage } from '../src/mail/mailer.ts';
import { enableGracefulShutdown, startServer } from '../src/server.ts';
import { exitOnStartupError } from '../src/startup-error.ts';
import { createConsoleLogger } from './console-logger.ts';
import { createDatabaseIfAbsent } from './database-admin.ts';
import { parseDevConfig } from './dev-config.ts';
import { createDevOverrides } from './dev-overrides.ts';
import { findCode, startSmtpInbox } from './fakes/smtp-inbox.ts';

function printMessage(message: MailMessage): void {
  const { to, subject, text } = message;
  const code = findCode(message);
  console.log(code ? `\nSign-in code for ${to}: ${code}\n` : `\nEmail to ${to}: ${subject}\n${text}\n`);
}

async function startDevServer(): Promise<void> {
  const smtpUrl = process.env.SMTP_URL || (await startSmtpInbox(printMessage)).url;
  const config = parseDevConfig({ ...process.env, SMTP_URL: smtpUrl });
  await createDatabaseIfAbsent(config.DATABASE_URL);
  const logger = createConsoleLogger(config.LOG_LEVEL, console.log);
  enableGracefulShutdown(await startServer(config, { ...createDevOverrides(), logger }));
}

await startDevServer().catch(exitOnStartupError);
