import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

const DATABASE_NAME = 'kipdee';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
