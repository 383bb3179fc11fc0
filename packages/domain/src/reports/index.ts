export * from './report-period.ts';
export * from './report.ts';
