import { createAppLifecycle } from '../../../src/services/device/appLifecycle';
import { mockAppState } from './support/appState';

const STATE_CASES = [
  ['active', true],
  ['inactive', false],
  ['background', false],
  ['unknown', false],
] as const;

it.each(STATE_CASES)(
  'reports the initial state %s as isActive=%s',
  (state, isActive) => {
    mockAppState(state);
    const listener = jest.fn();

    createAppLifecycle().subscribe(listener);

    expect(listener.mock.calls).toEqual([[isActive]]);
  },
);

it.each(STATE_CASES)(
  'reports a change to %s as isActive=%s',
  (state, isActive) => {
    const emitAppState = mockAppState('unknown');
    const listener = jest.fn();
    createAppLifecycle().subscribe(listener);

    emitAppState(state);

    expect(listener).toHaveBeenNthCalledWith(2, isActive);
  },
);

it('reports no change after unsubscribing', () => {
  const emitAppState = mockAppState('active');
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().subscribe(listener);
  unsubscribe();

  emitAppState('background');

  expect(listener).not.toHaveBeenCalledWith(false);
});
