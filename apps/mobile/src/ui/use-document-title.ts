/** Only a browser shows a title for the current screen. */
export function useDocumentTitle(_title: string | null): void {}
