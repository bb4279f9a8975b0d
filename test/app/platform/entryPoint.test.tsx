import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' } },
}));
// Nothing calls these before someone signs in.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-print', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

test('on a new phone, the app opens on Company code through the real adapters', async () => {
  render(<App />);

  expect(await screen.findByLabelText('Company code')).toBeVisible();
});
