import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { registeredTasks } from 'expo-background-task';
import { system } from 'expo-notifications';
import { keychain } from 'expo-secure-store';
import { View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// The first render compiles much of React Native.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The dropdown opens only once it knows where it is.
View.prototype.measureInWindow.mockImplementation((report) =>
  report(16, 100, 300, 44),
);

beforeEach(async () => {
  jest.clearAllMocks();
  system.wipe();
  registeredTasks.clear();
  keychain.items.clear();
  keychain.isLocked = false;
  await AsyncStorage.clear();
});
