import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createAppLifecycle } from '../../../src/services/device/appLifecycle';
import { createConnectivity } from '../../../src/services/device/connectivity';
import { mockAppState } from './support/appState';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

function emitNetworkState(type: string, isConnected: boolean): void {
  // The library's types omit `unknown` with `isConnected: false`, which native code emits.
  const state = {
    type,
    isConnected,
    isInternetReachable: false,
  } as NetInfoState;
  netInfo.addEventListener.mock.calls.forEach(([listener]) => listener(state));
}

beforeEach(() => jest.clearAllMocks());

it('disables the reachability request', () => {
  createConnectivity(createAppLifecycle());

  const configuration = netInfo.configure.mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  { type: 'wifi', isConnected: true, expected: true },
  { type: 'cellular', isConnected: true, expected: true },
  { type: 'none', isConnected: false, expected: false },
  { type: 'unknown', isConnected: false, expected: true },
])(
  'reports $expected for type=$type, isConnected=$isConnected',
  ({ type, isConnected, expected }) => {
    const listener = jest.fn();
    createConnectivity(createAppLifecycle()).subscribe(listener);

    emitNetworkState(type, isConnected);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('refreshes the state when the app becomes active', () => {
  const emitAppState = mockAppState('background');
  createConnectivity(createAppLifecycle());

  emitAppState('active');

  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});

it('removes the NetInfo listener on unsubscribe', () => {
  const removeListener = jest.fn();
  netInfo.addEventListener.mockReturnValue(removeListener);
  const unsubscribe = createConnectivity(createAppLifecycle()).subscribe(
    jest.fn(),
  );

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
