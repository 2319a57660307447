export { CrashScreen as ErrorBoundary } from '../src/screens/root/CrashScreen';
export { RootLayout as default } from '../src/screens/root/RootLayout';

/** Home stays beneath a screen that a deep link opened, so that back leads to it. */
export const unstable_settings = { anchor: 'index' };
