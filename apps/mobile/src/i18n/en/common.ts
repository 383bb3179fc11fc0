export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  done: 'Done',
  add: 'Add',
  edit: 'Edit',
  delete: 'Delete',
  retry: 'Retry',
  undo: 'Undo',
  loading: 'Loading',
  openSettings: 'Open settings',
  date: 'Date',
  today: 'Today',
  yesterday: 'Yesterday',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  hour: 'Hour',
  minute: 'Minute',
  period: 'AM or PM',
  periods: { AM: 'AM', PM: 'PM' },
  invalidTime: 'Enter an hour from 1 to 12 and minutes from 00 to 59.',
  disclaimer:
    'Food names and nutrition values are estimates based on your photos and input. They are for everyday diet management and do not replace medical diagnosis, treatment or prescription.',
} as const;

export const nutrition = {
  calories: 'Calories',
  kcal: 'kcal',
  gram: 'g',
  kcalValue: '{{kcal}} kcal',
  gramsValue: '{{grams}} g',
  servingsValue_one: '{{amount}} serving',
  servingsValue_other: '{{amount}} servings',
  householdMeasure: '{{amount}} {{unit}} ({{grams}}\u00A0g)',
  macros: { carbsG: 'Carbs', proteinG: 'Protein', fatG: 'Fat' },
  macroInitials: { carbsG: 'C', proteinG: 'P', fatG: 'F' },
  macroDescription: '{{name}} {{grams}} g',
} as const;

export const shell = {
  documentTitle: '{{title}} · AI Meal Logging',
  tabs: { index: 'Home', reports: 'Reports', ideas: 'Ideas', pet: 'Pet' },
  addMeal: 'Add a meal',
  otherTab: {
    title: 'Open in another tab',
    message: 'Your diary is open in another tab. Close that one to continue here.',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your saved meals are still on this device.',
    action: 'Try again',
  },
  notFound: { title: 'Nothing here', message: 'This page doesn’t exist.', action: 'Go to Home' },
} as const;
