export { HistoryScreen as default } from '../src/screens/history/HistoryScreen';
