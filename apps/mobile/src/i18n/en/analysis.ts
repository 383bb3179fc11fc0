export const analysis = {
  analyze: 'Analyze',
  progress: 'Looking at your meal…',
  enterManually: 'Enter manually',
  note: 'Note (optional)',
  notePlaceholder: 'Note: “tofu, not chicken”',
  noteTooLong: 'A note can have up to 500 characters.',
} as const;
