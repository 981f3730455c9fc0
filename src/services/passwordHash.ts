import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { TokenManager } from './api/tokens';
import type { KeyValueStorage } from './device/types';

const STORAGE_KEY = 'passwordHash';
// Low, because Hermes has no JIT. The Keychain is what protects the hash.
const ITERATION_COUNT = 5000;
// Each yield waits for the next frame, which is longer than the default interval of 10 ms.
const YIELD_INTERVAL_MS = 100;
const MAX_FAILURE_COUNT = 5;

interface PasswordHash {
  salt: string;
  digest: string;
  failureCount: number;
}

export async function hashPassword(
  password: string,
  salt = bytesToHex(randomBytes(16)),
): Promise<PasswordHash> {
  const digest = await pbkdf2Async(sha256, password.normalize('NFC'), salt, {
    c: ITERATION_COUNT,
    asyncTick: YIELD_INTERVAL_MS,
  });
  return { salt, digest: bytesToHex(digest), failureCount: 0 };
}

/** Keeps the hash of the last accepted password, so that unlocking works offline. */
export function createPasswordHashStorage(
  secureStorage: KeyValueStorage,
  { bindToSession }: TokenManager,
) {
  const deleteHash = () => secureStorage.removeItem(STORAGE_KEY);

  /** Without a stored hash the server checks the password, so a failed write leaves none. */
  const saveHash = (hash: PasswordHash) =>
    secureStorage.setItem(STORAGE_KEY, JSON.stringify(hash)).catch(deleteHash);

  async function checkPassword(
    password: string,
  ): Promise<'match' | 'mismatch' | 'unavailable'> {
    const json = await bindToSession(
      secureStorage.getItem(STORAGE_KEY).catch(() => null),
    );
    if (json === null) {
      return 'unavailable';
    }
    const storedHash: PasswordHash = JSON.parse(json);
    const { digest } = await bindToSession(
      hashPassword(password, storedHash.salt),
    );
    const isMatch = digest === storedHash.digest;
    const failureCount = isMatch ? 0 : storedHash.failureCount + 1;
    if (failureCount >= MAX_FAILURE_COUNT) {
      await deleteHash();
    } else if (failureCount !== storedHash.failureCount) {
      await saveHash({ ...storedHash, failureCount });
    }
    return isMatch ? 'match' : 'mismatch';
  }

  return { saveHash, deleteHash, checkPassword };
}

export type PasswordHashStorage = ReturnType<typeof createPasswordHashStorage>;
