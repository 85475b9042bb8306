import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { deviceNetwork } from './network';

jest.mock('expo-network');

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: undefined, isInternetReachable: undefined }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: undefined }, false],
])('maps the state %j to isOnline %j', async (state, expectedIsOnline) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await deviceNetwork.checkOnline()).toBe(expectedIsOnline);
});

it('reports a lost connection to the listener', () => {
  const listener = jest.fn();
  deviceNetwork.addOnlineListener(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

it('removes the native subscription with the listener', () => {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValue(subscription);
  const removeListener = deviceNetwork.addOnlineListener(jest.fn());

  removeListener();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
