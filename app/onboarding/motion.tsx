export { MotionPage as default } from '../../src/screens/onboarding/PermissionPages';
