export { LicencesScreen as default } from '../../src/screens/information/LicencesScreen';
