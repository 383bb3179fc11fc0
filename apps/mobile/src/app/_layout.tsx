export { RootLayout as default } from '../features/shell/root-layout';
export { RootErrorBoundary as ErrorBoundary } from '../features/shell/recovery-screen';
