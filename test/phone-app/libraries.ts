import { jest } from '@jest/globals';

for (const [name, library] of Object.entries(outside.libraries)) jest.doMock(name, () => library);
jest.doMock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.doMock('react-native-safe-area-context', () => {
  const { default: library } = jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock');
  return library;
});

Object.defineProperty(globalThis, 'fetch', { value: outside.fetch });
process.env.EXPO_PUBLIC_MEDIA_URL = outside.url;
