export { SafetyPage as default } from '../../src/screens/onboarding/SafetyPage';
