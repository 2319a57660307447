// Metro resolves this module to platformServices.ios.ts or platformServices.android.ts.
export { createPlatformServices } from './platformServices.ios';
