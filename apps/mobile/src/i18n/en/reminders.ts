export const reminders = {
  title: 'Reminders',
  summaryItem: '{{slot}} {{time}}',
  summaryWithoutMeals: 'Meal reminders are off',
  meals: {
    title: 'Meals',
    lunch: { toggle: 'Lunch reminder', time: 'Lunch time' },
    dinner: { toggle: 'Dinner reminder', time: 'Dinner time' },
    hint: 'Skipped if you’ve already logged it',
  },
  weekly: {
    title: 'Weekly report',
    notification: 'Weekly notification',
    notificationHint: 'Mondays at {{time}}',
    email: 'Weekly email',
    emailHint: 'To {{email}}',
    condition: 'Both skip a week with no meals logged.',
  },
  permission: {
    denied: 'Allow notifications in system settings.',
    blocked: 'Notifications are turned off for this app.',
    undetermined: 'Notifications need your permission on this device.',
    allow: 'Allow',
  },
  invitation: {
    title: 'Your week, every Monday',
    message: 'Get a notification when your weekly report is ready.',
    accept: 'Notify me',
    decline: 'No thanks',
  },
  browserLimit: 'In a browser, notifications work only while the app is open, and only on a computer.',
  notifications: {
    lunch: {
      channel: 'Lunch reminder',
      title: 'What’s for lunch?',
      body: 'Snap it for Mossy. Already ate? You can still log it.',
    },
    dinner: {
      channel: 'Dinner reminder',
      title: 'What’s for dinner?',
      body: 'Mossy would love to see. Logging after you eat is fine too.',
    },
    weeklyReport: {
      channel: 'Weekly report',
      title: 'Your weekly report is ready',
      body: 'Take a look back at last week’s meals.',
    },
  },
} as const;
