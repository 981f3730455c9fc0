import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { createStorage } from '../../../src/services/device/storage';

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
