/** On a phone, every way back is a navigation action, which `usePreventRemove` intercepts. */
export function useBrowserBackGuard(_isEnabled: boolean, _onBlocked: () => void): void {}
