import { createHapticsService } from './haptics';

const mockPlayEffect = jest.fn();

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: (style: string) => mockPlayEffect(`impact:${style}`),
  notificationAsync: (type: string) => mockPlayEffect(`notification:${type}`),
  selectionAsync: () => mockPlayEffect('selection'),
}));

test.each([
  ['inhale', 'impact:heavy'],
  ['hold', 'selection'],
  ['exhale', 'impact:light'],
  ['finish', 'notification:success'],
  ['selection', 'selection'],
] as const)('plays the cue %s as %s', (cue, expectedEffect) => {
  mockPlayEffect.mockResolvedValue(undefined);
  createHapticsService().playCue(cue);
  expect(mockPlayEffect).toHaveBeenLastCalledWith(expectedEffect);
});

test('handles the rejection of an effect', () => {
  const rejection = Promise.reject(new Error('No vibrator.'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  mockPlayEffect.mockReturnValue(rejection);
  createHapticsService().playCue('inhale');
  expect(catchSpy).toHaveBeenCalled();
});
