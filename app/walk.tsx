export { WalkFlow as default } from '../src/screens/walk/WalkFlow';
