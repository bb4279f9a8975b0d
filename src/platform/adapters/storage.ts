import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../types';

const database = createAsyncStorage('installbay');

let lastChange = Promise.resolve();

/** The library runs calls side by side, so a write could land after the sign-out that removes it. */
function inTurn(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

export const storage: Storage = {
  readAll: async () => database.getMany(await database.getAllKeys()),
  write: (key, value) => inTurn(() => database.setItem(key, value)),
  remove: keys => inTurn(() => database.removeMany(keys)),
};
