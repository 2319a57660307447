export { ReportScreen as default } from '../../src/screens/report/ReportScreen';
