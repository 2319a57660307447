const ES_MODULE_PACKAGES = 'd3-.*|internmap|lucide-react-native|es-hangul';
const NATIVE_PACKAGES = '@?react-native.*|@?expo.*|standard-navigation';

const createScreenProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})/)`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,acceptance,faults}/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
