import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/device/types';

// A change to a stored shape needs a higher version and a tested `migrate` option.
const FORMAT_VERSION = 1;

/** Creates stores that write every change to the device, and tracks failed writes. */
export function createPersistence(storage: KeyValueStorage) {
  const writeStatus = createStore<{ failedKeys: string[] }>(() => ({
    failedKeys: [],
  }));
  const restoreFunctions: (() => Promise<void>)[] = [];

  async function setItem(key: string, value: string): Promise<void> {
    const isWritten = await storage.setItem(key, value).then(
      () => true,
      () => false,
    );
    const otherKeys = writeStatus
      .getState()
      .failedKeys.filter(failedKey => failedKey !== key);
    writeStatus.setState({
      failedKeys: isWritten ? otherKeys : [...otherKeys, key],
    });
  }

  function createPersistedStore<State>(
    name: string,
    initialState: State,
  ): StoreApi<State> {
    const store = createStore<State>()(
      persist(() => initialState, {
        name,
        version: FORMAT_VERSION,
        skipHydration: true,
        storage: createJSONStorage(() => ({
          getItem: key => storage.getItem(key),
          removeItem: key => storage.removeItem(key),
          setItem,
        })),
      }),
    );
    restoreFunctions.push(async () => {
      await store.persist.rehydrate();
      // Starting with an empty store would overwrite what could not be read.
      if (!store.persist.hasHydrated()) {
        throw new Error(`store=${name} could not be read`);
      }
    });
    return store;
  }

  return {
    writeStatus,
    createPersistedStore,
    restoreStores: () =>
      Promise.all(restoreFunctions.map(restoreStore => restoreStore())),
  };
}

export type Persistence = ReturnType<typeof createPersistence>;
