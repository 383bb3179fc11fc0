export const account = {
  title: 'Account',
  switch: 'Switch account',
  switcherTitle: 'Accounts',
  switcherNote: 'Each account has its own diary. Only the active account gets reminders on this device.',
  active: 'Active',
  expired: 'Sign-in expired',
  add: 'Add account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutSynced:
    'Your diary is backed up. It will be removed from this device, and comes back when you sign in.',
  signOutUnsynced:
    'Not backed up yet: {{items}}. So that nothing is lost, your diary stays on this device until you sign in again.',
  firstSync: {
    loading: 'Getting your diary…',
    failure: 'Couldn’t get your diary',
    offline: 'You’re offline. Your diary will load as soon as you’re connected.',
  },
  deletion: {
    title: 'Delete account',
    consequences:
      'This deletes {{email}} with all its meals, photos, goals and pet progress, from the backup and from your devices.',
    exportHint: 'To keep a copy, export your diary from Settings first.',
    subscription:
      'Deleting your account doesn’t cancel a Premium subscription. Cancel it in the App Store or Google Play, so you aren’t charged again.',
    requestCode: 'Email me a code instead',
    submit: 'Delete my account',
    confirmTitle: 'Delete everything?',
    confirmMessage: 'This can’t be undone.',
    confirm: 'Delete everything',
    doneTitle: 'Account deleted',
    doneMessage: '{{email}} was deleted, and its diary has been removed from this device.',
  },
} as const;

export const backup = {
  title: 'Backup',
  complete: 'Your diary is backed up',
  waiting: 'Waiting: {{items}}',
  lastBackup: 'Last backup: {{date}}, {{time}}',
  noBackup: 'No backup yet',
  restoring: 'Bringing in the rest of your diary…',
  start: 'Back up now',
  signIn: 'Sign in to back up',
  offline: 'You’re offline. Backup continues when you’re connected.',
  rejected_one: '1 entry couldn’t be backed up',
  rejected_other: '{{count}} entries couldn’t be backed up',
  rejectedHint: 'Nothing is lost from this device. Try editing and saving again.',
  counts: {
    meals_one: '1 meal',
    meals_other: '{{amount}} meals',
    photos_one: '1 photo',
    photos_other: '{{amount}} photos',
    drafts_one: '1 unfinished meal',
    drafts_other: '{{amount}} unfinished meals',
    otherRecords_one: '1 change',
    otherRecords_other: '{{amount}} changes',
  },
  mealStates: {
    backedUp: 'Backed up',
    pending: 'Backup pending',
    rejected: 'Not backed up',
    photoPending_one: 'Photo upload pending',
    photoPending_other: 'Photo uploads pending',
    photoUploaded_one: 'Photo uploaded',
    photoUploaded_other: 'Photos uploaded',
    photoFailed: 'Photo upload failed',
  },
  mealFailures: {
    rejected: 'This meal couldn’t be backed up. It’s safe on this device. Try editing and saving it again.',
    photoFailed: 'Photo upload failed. It’s safe on this device, and we’ll keep trying.',
  },
} as const;
