import { AppState, type AppStateStatus } from 'react-native';

/** Replaces `AppState`'s event source and returns a function that emits a change. */
export function mockAppState(initialStatus: AppStateStatus): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = initialStatus;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (status) => listeners.forEach((listener) => listener(status));
}
