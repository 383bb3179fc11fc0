import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createExpoNetworkMonitor } from './expo-network-monitor';

jest.mock('expo-network');

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: undefined }, true],
  [{ isConnected: false }, false],
])('reads the network state %j as isOnline %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValue(subscription);
  const monitor = createExpoNetworkMonitor();
  const listener = jest.fn();
  const unsubscribe = monitor.subscribe(listener);
  addNetworkStateListener.mock.lastCall[0](state);
  unsubscribe();

  expect(await monitor.isOnline()).toBe(expected);
  expect(listener).toHaveBeenCalledWith(expected);
  expect(subscription.remove).toHaveBeenCalled();
});
