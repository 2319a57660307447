export { PrivacyScreen as default } from '../../src/screens/information/PrivacyScreen';
