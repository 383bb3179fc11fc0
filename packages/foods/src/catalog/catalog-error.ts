/** Lists every problem that one stage of the build found, so that one run shows them all. */
export class CatalogError extends Error {
  readonly code = 'invalid_catalog';

  constructor(problems: readonly string[]) {
    super(['The catalog is invalid:', ...new Set(problems)].join('\n  '));
  }
}

export function formatProblem(entry: { category: string; name: string }, message: string): string {
  return `${entry.category}.yaml: "${entry.name}": ${message}`;
}
