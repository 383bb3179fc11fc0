/** A phone runs one instance of the app, so storage is always available. */
export async function acquireStorage(_onBlocked: () => void): Promise<void> {}
