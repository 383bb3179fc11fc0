import { expect, it } from 'vitest';
import { extractTimeText, parseDateCell, parseTimeCell } from './date-cells.ts';

it.each([
  '2026-03-04',
  '2026/3/4',
  '2026. 3. 4.',
  '20260304',
  '4/3/2026',
  '04.03.26',
  '4 Mar 2026',
  '04-MAR-26',
  'March 4, 2026',
  'Wednesday, March 4, 2026',
  '2026-03-04 23:30:00',
  '2026-03-04T23:30:00-08:00',
  '46085',
  '46085.75',
])('parses the date %j', (cell) => {
  expect(parseDateCell(cell, 'dayFirst')).toBe('2026-03-04');
});

it.each(['2026-02-30', '3/4', '410.5', '4/3/1026', 'soon'])('rejects the date %j', (cell) => {
  expect(parseDateCell(cell, 'dayFirst')).toBeNull();
});

it.each([
  ['5:17', '05:17'],
  ['17:05:59', '17:05'],
  ['12:00 AM', '00:00'],
  ['12:30 PM', '12:30'],
  ['7:05:00 p.m.', '19:05'],
  ['7pm', '19:00'],
  ['0,75', '18:00'],
  ['23:30:00.250-08:00', '23:30'],
  ['25:00', null],
  ['7.30 pm', '19:30'],
  ['18.45', '18:45'],
])('parses the time %j as %j', (cell, expected) => {
  expect(parseTimeCell(cell)).toBe(expected);
});

it('finds the time in a date cell', () => {
  expect(['3/4/2026 7:05 PM', '46085.75', '3/4/2026'].map(extractTimeText)).toEqual(['7:05 PM', '.75', '']);
});
