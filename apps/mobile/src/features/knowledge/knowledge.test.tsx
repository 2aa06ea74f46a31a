import type { PointEvent } from '@leeward/core';
import type { InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { CONTENT, getItem, publishContent } from '../../content/testing/publishContent';
import { enterText, getStoredValue, pressControl, renderApp, settleAfter } from '../../testing/renderApp';

const COMMENT_LABEL = 'What helped? (optional)';

async function openKnowledge() {
  const services = await renderApp();
  await pressControl('Knowledge', 'tab');
  return services;
}

async function openChapter() {
  const services = await openKnowledge();
  await pressControl(/^Fear and the brain/);
  return services;
}

async function layOutReader(articleHeight: number) {
  const createEvent = (height: number) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
  await settleAfter(() => {
    fireEvent(screen.getByTestId('reader-viewport'), 'layout', createEvent(700));
    fireEvent(screen.getByTestId('reader-article'), 'layout', createEvent(articleHeight));
  });
}

async function scrollReader(fraction: number) {
  await layOutReader(2700);
  const nativeEvent = { contentOffset: { y: 2000 * fraction } };
  await settleAfter(() => fireEvent.scroll(screen.getByTestId('reader-viewport'), { nativeEvent }));
}

function listPointEvents(services: InMemoryServices) {
  return (getStoredValue(services, 'points/2027-01') ?? []) as PointEvent[];
}

describe('reader', () => {
  test('acceptance check 8: reading a chapter twice on one day earns 10 points once', async () => {
    const services = await openChapter();
    await scrollReader(1);
    expect(screen.getByText('Chapter read · +10 points')).toBeOnTheScreen();

    await pressControl('Back');
    await pressControl(/^Fear and the brain/);
    await scrollReader(1);

    expect(screen.getByText('Chapter read')).toBeOnTheScreen();
    expect(listPointEvents(services)).toMatchObject([{ kind: 'read', refId: 'brain', points: 10 }]);
  });

  test('a chapter is not read before its end', async () => {
    const services = await openChapter();

    await scrollReader(0.9);

    expect(screen.getByLabelText('Reading progress')).toHaveAccessibilityValue({ now: 90 });
    expect(listPointEvents(services)).toEqual([]);
  });

  test('a chapter that fits on one screen is read without scrolling', async () => {
    await openChapter();

    await layOutReader(400);
    await pressControl('Back');

    expect(screen.getByText('1 of 6 read')).toBeOnTheScreen();
  });

  test('says when the progress could not be saved', async () => {
    const { storage } = await openChapter();
    storage.failWrites(() => true);

    await scrollReader(1);

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  test('renders every Markdown element that an editor may use', async () => {
    const services = await openKnowledge();
    const bodyMarkdown =
      '## Two\n\n#### Four\n\n**bold** *slanted*\nwrapped  \nbroken\n\n7. ordered\n   - nested\n\n> quoted\n\n---';
    await publishContent(services, { chapters: [{ ...getItem(CONTENT.chapters, 'brain'), bodyMarkdown }] });

    await pressControl(/^Read next/);

    for (const text of [
      'Two',
      'Four',
      'bold slanted wrapped',
      'broken',
      '7',
      'ordered',
      'nested',
      'quoted',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('Try this opens the activity of the chapter', async () => {
    await openChapter();

    await pressControl(/^Try this/);

    expect(screen.getByRole('heading', { name: 'Look outward' })).toBeOnTheScreen();
  });

  test('Next chapter opens the following chapter', async () => {
    await openChapter();

    await pressControl(/^Next chapter/);

    expect(screen.getByRole('heading', { name: 'Why me?' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('a result opens its chapter', async () => {
    await openKnowledge();
    await pressControl('Search the chapters');

    await enterText('Search the chapters', '  AMYGDALA ');
    await pressControl(/^Fear and the brain: .*amygdala/);

    expect(screen.getByRole('heading', { name: 'Fear and the brain' })).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await openKnowledge();
    await pressControl('Search the chapters');

    await enterText('Search the chapters', 'xylophone');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  async function writeFeedback() {
    const services = await openChapter();
    await pressControl('Yes');
    await enterText(COMMENT_LABEL, 'The diagram');
    return services;
  }

  test('sends the answer and the comment, and nothing about the reader', async () => {
    const { contentApi } = await writeFeedback();

    await pressControl('Send');

    expect(contentApi.receivedFeedback).toEqual([
      { chapterId: 'brain', locale: 'en', helpful: true, comment: 'The diagram' },
    ]);
    expect(screen.getByText(/^Your feedback was sent/)).toBeOnTheScreen();
  });

  test.each([
    ['offline', /^You’re offline/],
    ['rate_limited', /^That’s a lot of feedback/],
    ['server_error', /^Couldn’t send/],
  ] as const)('explains the failure %s and keeps the comment', async (code, expectedMessage) => {
    const { apiConnection } = await writeFeedback();
    apiConnection.setMode('refusing', { code, message: 'Refused.' });

    await pressControl('Send');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('The diagram');
  });

  test('asks before discarding a comment', async () => {
    await writeFeedback();

    await pressControl('Close');
    await pressControl('Cancel');

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('The diagram');
  });
});
