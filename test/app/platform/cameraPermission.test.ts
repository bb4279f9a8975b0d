import { check, openSettings, request } from 'react-native-permissions';
import { cameraPermission } from '@/platform/adapters/cameraPermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('a request that is %s gives %s', async (status, access) => {
  request.mockResolvedValue(status);

  expect(await cameraPermission.request()).toBe(access);
  expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
});

test('checking never asks the person', async () => {
  check.mockResolvedValue('blocked');

  expect(await cameraPermission.check()).toBe('denied');
  expect(request).not.toHaveBeenCalled();
});

test("the settings link opens the app's own page", async () => {
  await cameraPermission.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
