export const capture = {
  title: 'Add a meal',
  afterEating: 'Already ate? You can still log it.',
  camera: 'Camera',
  gallery: 'Gallery',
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
  placeholder: 'Search for a food',
  noMatch: 'No match for “{{query}}”.',
  unavailable: "The food list couldn't be loaded. You can still enter a food by hand.",
  enterByHand: 'Enter a food by hand',
} as const;
