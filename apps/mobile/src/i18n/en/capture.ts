export const capture = {
  title: 'Add a meal',
  afterEating: 'Already ate? You can still log it.',
  camera: 'Camera',
  gallery: 'Gallery',
  barcode: 'Barcode',
  skipAnalysis: 'Continue without analyzing',
  endSearch: 'Show photos and other ways to add',
  scanInstead: 'Packaged food? Scan its barcode',
  addPhoto: 'Add photo',
  removePhoto: 'Remove photo {{number}}',
  photoLimit: 'Up to 3 photos',
  denied: {
    camera: 'Camera access is off. You can still choose from your gallery.',
    gallery: 'Photo access is off. You can still use the camera.',
    both: 'Camera and photo access are off. You can still search for foods.',
  },
} as const;

export const foodSearch = {
  label: 'Search foods',
  placeholder: 'Search, or type “2 eggs and toast”',
  singleFoodPlaceholder: 'Search for a food',
  clear: 'Clear search',
  tooLong: 'Use up to {{limit}} characters. This has {{length}}.',
  noMatch: 'No match for “{{query}}”.',
  unavailable: 'The food list couldn’t be loaded. You can still enter a food by hand.',
  enterByHand: 'Enter a food by hand',
  problems: {
    gramsOutOfRange: 'The amount must come to 1 to 5,000 g.',
    servingsOutOfRange: 'The amount must be more than 0 and up to 100 servings.',
    unknownWeight: 'This food has no weight, so it is counted in servings.',
  },
  customFood: {
    hint: 'Enter one portion. Search will find it from now on.',
    barcodeHint: 'Copy the values for 100 g or for one serving. This barcode will find them from now on.',
    detail: 'Your food · {{portion}}',
    remove: 'Remove',
    removeLabel: 'Remove {{name}} from your foods',
    removeTitle: 'Remove “{{name}}”?',
    removeMessage: 'Search won’t find it anymore. Meals that you’ve logged stay as they are.',
  },
} as const;

export const typedMeal = {
  title: 'Your meal',
  quotedText: '“{{text}}”',
  looseMatch: '{{portion}} · for “{{text}}”',
  unmatched: 'Not in the food list',
  ambiguous: 'Did you mean one of these?',
  usePortion: 'Use {{portion}}',
  enterByHand: 'Enter by hand',
  omit: 'Leave out',
  omitted: 'Left out',
  include: 'Include',
  add_one: 'Add 1 food · {{kcal}}',
  add_other: 'Add {{count}} foods · {{kcal}}',
  unresolved: 'Check the marked parts',
  empty: 'Nothing to add',
  asOneFood: 'Or as one food',
} as const;

export const quickAdd = {
  title: 'Quick add',
  nameHint: 'Name it, and search will find it next time.',
} as const;

export const repeats = {
  usualsTitle: {
    breakfast: 'You often have for breakfast',
    lunch: 'You often have for lunch',
    dinner: 'You often have for dinner',
    snack: 'You often have as a snack',
    anySlot: 'You had recently',
  },
  slots: { breakfast: 'breakfast', lunch: 'lunch', dinner: 'dinner', snack: 'snack' },
  recentMeal: '{{day}}’s {{slot}}',
  olderMeal: 'Your {{slot}} on {{day}}',
  logAgain: 'Log again',
  logToday: 'Log for today',
  logged: 'Logged again: {{slot}} · {{day}}',
  favorite: {
    listTitle: 'Favorite meals',
    showAll: 'Show all {{total}}',
    add: 'Add to favorites',
    edit: 'Edit favorite',
    editLabel: 'Edit favorite {{name}}',
    remove: 'Remove from favorites',
    removed: 'Removed from favorites',
  },
} as const;

export const barcode = {
  title: 'Scan a barcode',
  aim: 'Hold the barcode inside the frame.',
  digits: 'Barcode digits',
  digitsPlaceholder: 'Or type the digits',
  lookUp: 'Look up',
  lookingUp: 'Looking it up…',
  credit: 'Product data from Open Food Facts (ODbL)',
  cameraDenied: 'Camera access is off. You can still type the digits under the barcode.',
  cameraUnavailable: 'The scanner couldn’t start. You can still type the digits under the barcode.',
  enterLabel: 'Enter it from the label',
  scanAgain: 'Scan another',
  problems: {
    length: 'Enter all 8, 12, 13 or 14 digits, including any small ones at the ends.',
    checkDigit: 'Those digits don’t make a valid barcode. Check them for a typo.',
  },
  failures: {
    unknown: {
      title: 'A new one!',
      message: 'Open Food Facts doesn’t know {{code}} yet. Enter it once, and it will be remembered.',
    },
    incomplete: {
      title: 'Unnamed product',
      message: 'Some of its values are missing or look wrong. Enter them once, and they will be remembered.',
    },
    rateLimited: {
      title: 'Too many lookups',
      message: 'Open Food Facts needs a short break. Try {{code}} again in a minute.',
    },
    unreachable: {
      title: 'Can’t reach Open Food Facts',
      message:
        'Check your connection and try {{code}} again. Products that you’ve scanned before work offline.',
    },
  },
} as const;
