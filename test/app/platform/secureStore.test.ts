import { secureStore } from '@/platform/adapters/secureStore';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
  setGenericPassword: async (username, password, options) =>
    mockKeychain.set(options.service, { username, password, ...options }),
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

beforeEach(() => mockKeychain.clear());

test('a written token is read back', async () => {
  await secureStore.writeToken('secret');

  expect(await secureStore.readToken()).toBe('secret');
});

test('a removed token reads as null', async () => {
  await secureStore.writeToken('secret');

  await secureStore.removeToken();

  expect(await secureStore.readToken()).toBeNull();
});

test('the token stays on this phone, behind no prompt of its own', async () => {
  await secureStore.writeToken('secret');

  expect([...mockKeychain.values()]).toMatchObject([
    { accessible: 'this device only', storage: 'no prompt' },
  ]);
});
