export const account = {
  title: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your diary stays on this device until you sign in again.',
} as const;
