import type { Chapter, ContentBundle } from '../contentBundle';

export function buildChapter(overrides: Partial<Chapter> = {}): Chapter {
  return {
    id: 'alarm',
    title: 'A title',
    summary: 'A summary.',
    group: 'causes',
    order: 1,
    version: 1,
    icon: 'waves',
    bodyMarkdown: 'A body.',
    imageUrls: [],
    activity: { kind: 'breathe', refId: '', title: 'Breathe' },
    sources: [],
    ...overrides,
  };
}

export function buildScript(audioUrl: string | null = null) {
  return { id: 'main', title: 'Talk-down', summary: '', steps: [{ text: 'A line.', audioUrl, pauseS: 1 }] };
}

export function buildBundle(overrides: Partial<ContentBundle> = {}): ContentBundle {
  return {
    locale: 'en',
    version: 10,
    chapters: [buildChapter()],
    measures: [],
    talkDownScripts: [buildScript()],
    meditations: [],
    dailyTasks: [],
    interoceptiveExercises: [],
    programWeeks: [],
    ...overrides,
  };
}
