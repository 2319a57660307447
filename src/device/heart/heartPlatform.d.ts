// Metro resolves this module to heartPlatform.ios.ts or heartPlatform.android.ts.
export { createHeartPlatform } from './heartPlatform.ios';
