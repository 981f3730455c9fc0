import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

const DATABASE_NAME = 'kipdee';

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  let queue: Promise<unknown> = Promise.resolve();

  // The library runs operations concurrently, so an older write could finish last.
  function enqueueOperation<Result>(operation: () => Promise<Result>) {
    const result = queue.then(operation);
    queue = Promise.allSettled([result]);
    return result;
  }

  return {
    getItem: key => enqueueOperation(() => database.getItem(key)),
    setItem: (key, value) =>
      enqueueOperation(() => database.setItem(key, value)),
    removeItem: key => enqueueOperation(() => database.removeItem(key)),
  };
}
