export { SafetyScreen as default } from '../../src/screens/information/SafetyScreen';
