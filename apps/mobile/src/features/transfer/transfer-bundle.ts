export { exportDiary } from './export-diary';
export { ImportFlow } from './import-flow';
