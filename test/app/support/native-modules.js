import { configure } from '@testing-library/react-native';

// Native code cannot run in Jest. Libraries that ship a mock use it; device.js models the rest.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn(async () => true) }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-secure-store', () => require('./device.js').secureStoreModule);
jest.mock('expo-file-system', () => require('./device.js').fileSystemModule);
jest.mock('expo-camera', () => require('./device.js').cameraModule);
jest.mock('expo-image-picker', () => require('./device.js').imagePickerModule);
jest.mock('expo-image-manipulator', () => require('./device.js').imageManipulatorModule);

configure({ asyncUtilTimeout: 60_000 });
