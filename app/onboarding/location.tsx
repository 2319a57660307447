export { LocationPage as default } from '../../src/screens/onboarding/PermissionPages';
