import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storage } from '@/platform/adapters/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('installbay');

beforeEach(() => database.clear());
afterEach(() => jest.restoreAllMocks());

test('everything written and not removed is read back', async () => {
  await storage.write('company', 'ACME');
  await storage.write('draft', '{}');

  await storage.remove(['draft']);

  expect(await storage.readAll()).toEqual({ company: 'ACME' });
});

test('a slow write does not outlive the removal that follows it', async () => {
  const setItem = database.setItem.bind(database);
  jest.spyOn(database, 'setItem').mockImplementation(async (key, value) => {
    await new Promise(setImmediate);
    await setItem(key, value);
  });

  await Promise.all([storage.write('draft', '{}'), storage.remove(['draft'])]);

  expect(await storage.readAll()).toEqual({});
});

test('a write refused by a full disk does not stop the next one', async () => {
  jest
    .spyOn(database, 'setItem')
    .mockRejectedValueOnce(new Error('disk is full'));
  await expect(storage.write('jobs', '[]')).rejects.toThrow('full');

  await storage.write('draft', '{}');

  expect(await storage.readAll()).toEqual({ draft: '{}' });
});
