import fc from 'fast-check';

/** Includes transitions at midnight, a half-hour transition, and both sides of the date line. */
export const timeZoneArbitrary = fc.constantFrom(
  ...['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'America/Santiago', 'Asia/Seoul', 'Asia/Kathmandu'],
  ...['America/Havana', 'Australia/Lord_Howe', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'],
);

/** An instant in the ten days before a daylight saving transition of one of those zones, or on its day. */
export const instantArbitrary = fc
  .tuple(
    fc.constantFrom('03-08', '03-29', '04-05', '09-06', '10-04', '10-25', '11-01'),
    fc.integer({ min: -10 * 24 * 60, max: 24 * 60 }),
  )
  .map(([date, offsetMinutes]) => new Date(Date.parse(`2026-${date}`) + offsetMinutes * 60_000));
