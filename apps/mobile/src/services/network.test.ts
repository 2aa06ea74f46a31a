import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createNetworkService } from './network';
import { flushPromises } from './testing/flushPromises';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

function emitState(state: NetworkState) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

beforeEach(() => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
});

test('is online until the initial state says otherwise', async () => {
  const network = createNetworkService();
  expect(network.isOnline()).toBe(true);
  await flushPromises();
  expect(network.isOnline()).toBe(false);
});

test('stays online when the initial state cannot be read', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('No context.'));
  const network = createNetworkService();
  await flushPromises();
  expect(network.isOnline()).toBe(true);
});

test('ignores an initial state that arrives after an event', async () => {
  const network = createNetworkService();
  emitState({ isConnected: true });
  await flushPromises();
  expect(network.isOnline()).toBe(true);
});

test('notifies a listener of changes only', () => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);
  for (const isConnected of [true, false, false, true]) emitState({ isConnected });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('does not notify a listener that has unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkService().subscribe(listener);
  unsubscribe();
  emitState({ isConnected: false });
  expect(listener).not.toHaveBeenCalled();
});
