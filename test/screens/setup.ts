import 'react-native-gesture-handler/jestSetup';
import 'react-native-gesture-handler';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// expo-router's testing library mocks Reanimated for every module that loads after it. The real one
// runs on Jest's fake timers, which lets a test read animated styles and count running animations.
jest.requireActual('expo-router/testing-library');
jest.dontMock('react-native-reanimated');
