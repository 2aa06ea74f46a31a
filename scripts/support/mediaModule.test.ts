import { expect, test } from 'vitest';

import { renderMediaModule } from './mediaModule';

test('an illustration that two languages share is bundled once', () => {
  const bundle = { chapters: [{ imageUrls: ['media/wave.webp'] }], talkDownScripts: [] };

  const source = renderMediaModule([bundle, bundle], '../content');

  expect(source.match(/".*\)/g)).toEqual(['"media/wave.webp": require("../content/media/wave.webp")']);
});

test('only talk-down steps with a recording are bundled', () => {
  const steps = [{ audioUrl: null }, { audioUrl: 'media/step.m4a' }];

  const source = renderMediaModule([{ chapters: [], talkDownScripts: [{ steps }] }], '../content');

  expect(source.match(/".*\)/g)).toEqual(['"media/step.m4a": require("../content/media/step.m4a")']);
});
