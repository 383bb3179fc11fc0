export { DiaryLayout as default } from '../../../features/shell/diary-layout';

// A screen opened by a link or a reload has Home below it.
export const unstable_settings = { anchor: '(tabs)' };
