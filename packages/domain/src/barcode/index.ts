export * from './parse-barcode.ts';
