import { createPersistence } from '../../src/stores/persistence';
import { FakeStorage } from '../support/device/FakeStorage';
import { flushPromises, installFakeClock } from '../support/time';

function createNoteStore(storage = new FakeStorage()) {
  const persistence = createPersistence(storage);
  const store = persistence.createPersistedStore('note', { text: '' });
  return { persistence, storage, store };
}

beforeEach(installFakeClock);

it('writes a change without waiting for a timer', async () => {
  const previous = createNoteStore();
  previous.store.setState({ text: 'ສະບາຍດີ' });
  const { persistence, store } = createNoteStore(previous.storage);

  await persistence.restoreStores();

  expect(store.getState()).toEqual({ text: 'ສະບາຍດີ' });
});

it('reports a failed write', async () => {
  const { persistence, storage, store } = createNoteStore();
  storage.isWritable = false;

  store.setState({ text: 'a' });
  await flushPromises();

  expect(persistence.writeStatus.getState().failedKeys).toEqual(['note']);
});

it('clears the failure after the next successful write', async () => {
  const { persistence, storage, store } = createNoteStore();
  storage.isWritable = false;
  store.setState({ text: 'a' });
  await flushPromises();
  storage.isWritable = true;

  store.setState({ text: 'ab' });
  await flushPromises();

  expect(persistence.writeStatus.getState().failedKeys).toEqual([]);
});

it('rejects instead of starting empty when a store cannot be read', async () => {
  const { persistence, storage } = createNoteStore();
  storage.isReadable = false;

  await expect(persistence.restoreStores()).rejects.toThrow(
    'store=note could not be read',
  );
});
