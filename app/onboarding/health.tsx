export { HealthPage as default } from '../../src/screens/onboarding/PermissionPages';
