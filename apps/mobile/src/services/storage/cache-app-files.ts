/** A phone build contains its files already. */
export function cacheAppFiles(): void {}
