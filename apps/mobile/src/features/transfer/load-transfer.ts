import { AppError } from '../../services/app-error';

/** The only import of `transfer-bundle`: Metro moves modules that two lazy bundles share into the first load. */
export function loadTransfer(): Promise<typeof import('./transfer-bundle')> {
  return import('./transfer-bundle').catch((error: unknown) =>
    Promise.reject(AppError.wrap(error, 'server_unreachable')),
  );
}
