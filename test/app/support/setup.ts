import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-camera', () => require('./fakeCameraModule'));

setUpTests();
// The first render of a file compiles React Native's components on demand.
configure({asyncUtilTimeout: 20_000});

beforeEach(() => AsyncStorage.clear());
