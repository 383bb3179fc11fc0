/** Also removes trailing whitespace, and the first half of a split surrogate pair, which PostgreSQL rejects. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\s\ud800-\udbff]+$/, '');
}
