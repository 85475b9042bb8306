import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export async function setBillingState(services, billingState) {
  await act(async () => services.billing.stateStore.setState(billingState));
}

/** Requires fake timers. */
export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Returns a function that sends a state to the AppState listeners added after this call. */
export function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async function setAppState(appState) {
    await act(async () => listeners.forEach((listener) => listener(appState)));
  };
}
