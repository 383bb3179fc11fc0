export const insecureConnection = {
  title: 'Open this over HTTPS',
  message:
    'Your browser only stores a diary on a secure connection. Use the address that starts with https://.',
} as const;
