import 'expo-router/testing-library';
import { setUpTests } from 'react-native-reanimated';

// expo-router's testing library mocks Reanimated. The real one runs on Jest's fake timers, which
// lets a test read animated styles and count running animations.
jest.dontMock('react-native-reanimated');
setUpTests();
