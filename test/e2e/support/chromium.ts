import which from 'which';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  serviceWorkers: 'block' as const,
  locale: 'en-US',
  timezoneId: 'UTC',
};

export function createLaunchOptions() {
  const executablePath = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    console.error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
