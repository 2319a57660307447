/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'OsolWatch',
  displayName: 'Osol',
  bundleIdentifier: '.watch',
  deploymentTarget: '9.0',
  icon: '../../assets/icons/icon.png',
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
