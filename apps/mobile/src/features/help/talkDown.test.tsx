import { DEFAULT_SETTINGS, getStepDelayMs, getTalkDownScript, type TalkDownStep } from '@leeward/core';
import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { UTTERANCE_DURATION_MS } from '@leeward/dev/stand-ins/speech';
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { BUNDLED_CONTENT } from '../../content/bundledContent';
import { advanceTime, getStoredValue, pressControl, renderApp, settleAfter } from '../../testing/renderApp';

const content = BUNDLED_CONTENT.bundles.en;
const script = getTalkDownScript(content);
const [firstStep, secondStep] = script.steps as [TalkDownStep, TalkDownStep];

async function startTalkDown(options: Parameters<typeof renderApp>[0] = {}, buttonName = 'Start') {
  const services = await renderApp(options);
  await advanceTime(1000);
  await pressControl('Help now');
  await pressControl(buttonName);
  return services;
}

function createServicesWithRecording() {
  const services = createInMemoryServices();
  const steps = [{ ...firstStep, audioUrl: 'media/uploads/first.m4a' }, secondStep];
  services.contentApi.publishBundle({
    ...content,
    version: content.version + 1,
    talkDownScripts: [{ ...script, steps }],
  });
  return services;
}

test('acceptance check 1: a fresh offline install speaks every step and logs the episode', async () => {
  const services = createInMemoryServices();
  services.network.setOnline(false);
  await startTalkDown({ services });

  for (const step of script.steps) await advanceTime(UTTERANCE_DURATION_MS + step.pauseS * 1000);
  await pressControl('Log this episode?');
  await pressControl('Save entry');

  expect(services.speech.spokenTexts).toEqual(script.steps.map(({ text }) => text));
  expect(getStoredValue(services, 'diary/2027-01')).toMatchObject([{ episode: true }]);
});

describe('without a voice', () => {
  test('Read silently advances as timed text', async () => {
    const { speech } = await startTalkDown({}, 'Read silently');

    await advanceTime(getStepDelayMs(firstStep, false));

    expect(screen.getByText(secondStep.text)).toBeOnTheScreen();
    expect(speech.spokenTexts).toEqual([]);
  });

  test('Start shows text only when the voice is off in Settings', async () => {
    const { speech } = await startTalkDown({
      storedValues: { settings: { ...DEFAULT_SETTINGS, voice: false } },
    });

    expect(screen.getByText(firstStep.text)).toBeOnTheScreen();
    expect(speech.spokenTexts).toEqual([]);
  });

  test('the script for public places starts muted', async () => {
    await startTalkDown({}, 'In public');

    expect(screen.getByRole('button', { name: 'Turn the voice on' })).toBeOnTheScreen();
  });

  test.each(['Go through it again', 'Breathe slowly'])(
    '"%s" stays silent after Read silently',
    async (name) => {
      const { speech } = await startTalkDown({}, 'Read silently');
      await pressControl('I feel better');

      await pressControl(name);

      expect(speech.spokenTexts).toEqual([]);
    },
  );

  test('a phone with no voice falls back to timed text', async () => {
    const services = createInMemoryServices();
    services.speech.setVoiceAvailable(false);
    await startTalkDown({ services });

    await advanceTime(getStepDelayMs(firstStep, false));

    expect(screen.getByText(secondStep.text)).toBeOnTheScreen();
  });
});

describe('a step with a recording', () => {
  test('plays the recording instead of speech', async () => {
    const { audio, speech } = await startTalkDown({ services: createServicesWithRecording() });

    await advanceTime(6000 + firstStep.pauseS * 1000);

    expect(audio.players[0]?.source).toMatch(/^file:.*first\.m4a$/);
    expect(speech.spokenTexts).toEqual([secondStep.text]);
  });

  test('is spoken when the recording fails', async () => {
    const services = createServicesWithRecording();
    services.audio.failLoads(() => true);

    await startTalkDown({ services });

    expect(services.speech.spokenTexts).toEqual([firstStep.text]);
  });

  test('pauses when a phone call interrupts the recording', async () => {
    const { audio } = await startTalkDown({ services: createServicesWithRecording() });

    await settleAfter(() => audio.players[0]?.pause());

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('Next advances by exactly one step', async () => {
    const { speech } = await startTalkDown();

    await pressControl('Next');
    await advanceTime(UTTERANCE_DURATION_MS);

    expect(speech.spokenTexts).toEqual([firstStep.text, secondStep.text]);
  });

  test('Next cross-fades: the previous line stays, hidden from screen readers, until it has faded', async () => {
    const queryFirstLine = () => screen.queryByText(firstStep.text, { includeHiddenElements: true });
    await startTalkDown();

    await pressControl('Next');
    expect(isHiddenFromAccessibility(queryFirstLine())).toBe(true);
    expect(queryFirstLine()).toBeOnTheScreen();

    await advanceTime(1000);
    expect(queryFirstLine()).not.toBeOnTheScreen();
  });

  test('Pause holds the step, and Resume repeats it', async () => {
    const { speech } = await startTalkDown();

    await pressControl('Pause');
    await advanceTime(30_000);
    await pressControl('Resume');

    expect(speech.spokenTexts).toEqual([firstStep.text, firstStep.text]);
  });

  test.each(['Turn the voice off', 'Close', 'Emergency and crisis lines'])(
    '"%s" stops the voice',
    async (name) => {
      const { speech } = await startTalkDown();

      await pressControl(name);

      expect(speech.isSpeaking()).toBe(false);
    },
  );

  test('going to the background pauses', async () => {
    const { lifecycle } = await startTalkDown();

    await settleAfter(() => lifecycle.setActivity('background'));

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('the screen stays awake', async () => {
    const services = await startTalkDown();

    expect(services.screen.isKeptAwake()).toBe(true);
  });
});

describe('after "I feel better"', () => {
  test('5 points are stored without being shown', async () => {
    const services = await startTalkDown();

    await pressControl('I feel better');

    expect(getStoredValue(services, 'points/2027-01')).toMatchObject([{ kind: 'talkdown', points: 5 }]);
    expect(screen.queryByText(/points/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Go through it again', firstStep.text],
    ['Breathe slowly', 'Breathe in'],
    ['Call someone', 'Call 999'],
    ['Not now', 'Leeward'],
  ])('"%s" leads to "%s"', async (buttonName, expectedText) => {
    await startTalkDown();
    await pressControl('I feel better');

    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
