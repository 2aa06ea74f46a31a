import { AppState, type AppStateStatus } from 'react-native';

/** Mocks `AppState` and returns a function that changes its status. */
export function mockAppState(initialStatus: AppStateStatus) {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = initialStatus;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return (status: AppStateStatus) => {
    AppState.currentState = status;
    listeners.forEach((listener) => listener(status));
  };
}
