import { AppState, type AppStateStatus } from 'react-native';

/** Sets AppState's initial state, and returns a function that emits a change. */
export function mockAppState(initialState: AppStateStatus) {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = initialState;
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return (state: AppStateStatus) =>
    listeners.forEach(listener => listener(state));
}
