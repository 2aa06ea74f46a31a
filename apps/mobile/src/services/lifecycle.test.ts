import { createLifecycleService } from './lifecycle';
import { mockAppState } from './testing/appStateMock';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
] as const)('reports the status %s as %s', (status, expectedActivity) => {
  mockAppState(status);
  expect(createLifecycleService().getActivity()).toBe(expectedActivity);
});

test('notifies a listener until it unsubscribes', () => {
  const setAppState = mockAppState('active');
  const listener = jest.fn();
  const unsubscribe = createLifecycleService().subscribe(listener);
  setAppState('background');
  unsubscribe();
  setAppState('active');
  expect(listener.mock.calls).toEqual([['background']]);
});
