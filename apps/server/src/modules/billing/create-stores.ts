import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { object, string } from 'yup';
import type { Config } from '../../config.ts';
import { StartupError } from '../../startup-error.ts';
import type { Store } from './store.ts';

const serviceAccountSchema = object({ client_email: string().required(), private_key: string().required() });

/** The message leaves out the parser's own, which can quote a private key. */
async function parseFile<Content>(
  path: string,
  requirement: string,
  parseContent: (bytes: Buffer) => Content,
): Promise<Content> {
  try {
    return parseContent(await readFile(path));
  } catch (error) {
    throw new StartupError(`${requirement}, received ${path} (see docs/subscriptions.md).`, { cause: error });
  }
}

async function loadAppleStore(config: Config): Promise<Store | null> {
  const { APPLE_BUNDLE_ID: bundleId, APPLE_APP_ID: appAppleId, APPLE_ROOT_CERTIFICATE_FILES: paths } = config;
  if (!bundleId || !appAppleId || !paths) return null;
  const requirement = 'APPLE_ROOT_CERTIFICATE_FILES must list readable X.509 certificates';
  const rootCertificates = await Promise.all(
    paths
      .split(',')
      .map((path) => parseFile(path.trim(), requirement, (bytes) => new X509Certificate(bytes).raw)),
  );
  const { createAppleStore } = await import('./apple-store.ts');
  return createAppleStore({ bundleId, appAppleId, rootCertificates, enableOnlineChecks: true });
}

async function loadGoogleStore(config: Config, now: () => Date): Promise<Store | null> {
  const { GOOGLE_PACKAGE_NAME: packageName, GOOGLE_NOTIFICATION_TOKEN: notificationToken } = config;
  if (!packageName || !notificationToken || !config.GOOGLE_SERVICE_ACCOUNT_FILE) return null;
  const { client_email: email, private_key: key } = await parseFile(
    config.GOOGLE_SERVICE_ACCOUNT_FILE,
    "GOOGLE_SERVICE_ACCOUNT_FILE must be a service account's readable JSON key",
    (bytes) => serviceAccountSchema.validateSync(JSON.parse(bytes.toString())),
  );
  const { auth } = await import('@googleapis/androidpublisher');
  const { createGoogleStore } = await import('./google-store.ts');
  const scopes = 'https://www.googleapis.com/auth/androidpublisher';
  return createGoogleStore({
    packageName,
    notificationToken,
    now,
    auth: new auth.JWT({ email, key, scopes }),
  });
}

/** Returns the configured stores. Their libraries are large, so each loads only if its store is configured. */
export async function createStores(config: Config, now: () => Date): Promise<Store[]> {
  const stores = await Promise.all([loadAppleStore(config), loadGoogleStore(config, now)]);
  return stores.filter((store) => store !== null);
}
