import { contentBundleSchema, listOfflineMediaPaths, LOCALES } from '@leeward/core';
import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, restartApp, settleAfter } from '../testing/renderApp';

import { BUNDLED_CONTENT } from './bundledContent';
import { CONTENT, getItem, publishContent } from './testing/publishContent';

const REVISED_CHAPTER = {
  ...getItem(CONTENT.chapters, 'false-alarm'),
  title: 'Revised',
  bodyMarkdown: '![A new picture](media/new.webp)',
  imageUrls: ['media/new.webp'],
};

describe.each(LOCALES)('the bundled content for %s', (locale) => {
  const bundle = BUNDLED_CONTENT.bundles[locale];

  test('passes the schema unchanged', () => {
    expect(contentBundleSchema.parse(bundle)).toEqual(bundle);
  });

  test('includes every illustration and talk-down recording', () => {
    expect(BUNDLED_CONTENT.mediaPaths).toEqual(expect.arrayContaining(listOfflineMediaPaths(bundle)));
  });
});

test('checks for an update on returning to the app', async () => {
  const { contentApi, lifecycle } = await renderApp();

  await settleAfter(() => lifecycle.setActivity('background'));
  await settleAfter(() => lifecycle.setActivity('active'));

  expect(contentApi.contentRequests).toHaveLength(2);
});

test('an updated illustration is shown from the phone after an offline launch', async () => {
  const services = await renderApp();
  await publishContent(services, { chapters: [REVISED_CHAPTER] });
  await advanceTime(1000);

  await settleAfter(() => services.network.setOnline(false));
  await restartApp(services);
  await pressControl('Knowledge', 'tab');
  await pressControl(/^Read next: Revised/);

  expect(screen.getByLabelText('A new picture')).toHaveProp('source', [
    { uri: 'file:///content/media_new.webp' },
  ]);
});

test('an illustration that is not on the phone is described while offline', async () => {
  const services = await renderApp();
  services.files.setDownloadBehaviour('fail');
  await publishContent(services, { chapters: [REVISED_CHAPTER] });

  await settleAfter(() => services.network.setOnline(false));
  await pressControl('Knowledge', 'tab');
  await pressControl(/^Read next: Revised/);

  expect(screen.getByText('A new picture')).toBeOnTheScreen();
});

test('a recording that arrives while its line is spoken does not restart the line', async () => {
  const services = await renderApp();
  const steps = [{ text: 'A new line.', audioUrl: 'media/line.mp3', pauseS: 5 }];
  await pressControl(/^Help now/);
  await publishContent(services, {
    talkDownScripts: [{ ...getItem(CONTENT.talkDownScripts, 'main'), steps }],
  });

  await pressControl('Start');
  await advanceTime(1000);

  expect(services.speech.spokenTexts).toEqual(['A new line.']);
  expect(services.audio.players).toEqual([]);
});

test('progress and favourites return with content that was removed', async () => {
  const progress = {
    readChapters: [{ chapterId: 'false-alarm', readAt: Date.now() }],
    favouriteMeasureIds: ['name-it'],
  };
  const services = await renderApp({ storedValues: { progress } });
  await pressControl('Knowledge', 'tab');

  await publishContent(services, { chapters: [], measures: [] });
  expect(screen.getByText('No chapters right now')).toBeOnTheScreen();
  await publishContent(services, {});

  expect(screen.getByText('1 of 6 read')).toBeOnTheScreen();
  await pressControl('Practice', 'tab');
  expect(screen.getByLabelText('Favourite: Name it')).toBeChecked();
});

test.each([
  ['read', 'This chapter has gone'],
  ['meditate', 'This meditation has gone'],
] as const)('opening a removed item to %s explains that it has gone', async (kind, expectedTitle) => {
  const services = await renderApp();
  const activity = { kind, refId: 'removed', title: 'A removed item' };
  await publishContent(services, { chapters: [{ ...REVISED_CHAPTER, activity }] });
  await pressControl('Knowledge', 'tab');
  await pressControl(/^Read next/);

  await pressControl(/^Try this/);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
