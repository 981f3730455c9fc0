import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { createStorage } from '../../../src/services/device/storage';
import { createDeferred } from '../../support/createDeferred';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(clearAllMockStorages);

it('reads a value that an earlier instance wrote', async () => {
  await createStorage().setItem('language', 'lo');

  expect(await createStorage().getItem('language')).toBe('lo');
});

it('resolves to null for a removed key', async () => {
  const storage = createStorage();
  await storage.setItem('language', 'lo');

  await storage.removeItem('language');

  expect(await storage.getItem('language')).toBeNull();
});

it('keeps the newer value when an older write is slow', async () => {
  const database = createAsyncStorage('kipdee');
  const slowWrite = createDeferred();
  jest.spyOn(database, 'setItem').mockImplementationOnce(async (key, value) => {
    await slowWrite.promise;
    await database.setMany({ [key]: value });
  });
  const storage = createStorage();

  const writes = [
    storage.setItem('language', 'lo'),
    storage.setItem('language', 'en'),
  ];
  slowWrite.resolve();
  await Promise.all(writes);

  expect(await storage.getItem('language')).toBe('en');
});

it('rejects only the write that fails', async () => {
  jest
    .spyOn(createAsyncStorage('kipdee'), 'setItem')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  const storage = createStorage();

  const results = await Promise.allSettled([
    storage.setItem('language', 'lo'),
    storage.setItem('language', 'en'),
  ]);

  expect(results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
});
