import { z } from 'zod/v3';

import { createEnumSchema } from '../../api/enumSchema';
import {
  activityKindValues,
  chapterGroupValues,
  contentIconValues,
  meditationPaletteValues,
} from '../../api/generated/schema';
import type { ApiSchemas } from '../../api/schemas';
import { type Locale, LOCALES } from '../locale';

export type ContentBundle = ApiSchemas['ContentBundle'];
export type ContentIcon = ApiSchemas['ContentIcon'];
export type Chapter = ApiSchemas['Chapter'];
export type Measure = ApiSchemas['Measure'];
export type TalkDownScript = ApiSchemas['TalkDownScript'];
export type TalkDownStep = ApiSchemas['TalkDownStep'];
export type Meditation = ApiSchemas['Meditation'];
export type DailyTask = ApiSchemas['DailyTask'];
export type InteroceptiveExercise = ApiSchemas['InteroceptiveExercise'];
export type ProgramWeek = ApiSchemas['ProgramWeek'];

/** The content that ships inside the app. */
export interface BundledContent {
  bundles: Record<Locale, ContentBundle>;
  mediaPaths: readonly string[];
}

const item = z.object({ id: z.string().min(1), title: z.string().min(1) });
const summarizedItem = item.extend({ summary: z.string() });
const activity = { kind: createEnumSchema(activityKindValues), refId: z.string() };
const duration = z.number().int().positive();

// A later server may know more icons and palettes; that must not keep its texts from an older app.
const icon = createEnumSchema(contentIconValues).catch('waves');
const palette = createEnumSchema(meditationPaletteValues).catch('dusk');

const chapterSchema = summarizedItem.extend({
  group: createEnumSchema(chapterGroupValues),
  order: z.number().int(),
  version: z.number().int(),
  icon,
  bodyMarkdown: z.string(),
  imageUrls: z.array(z.string()),
  activity: z.object({ ...activity, title: z.string() }),
  sources: z.array(z.string()),
});

const measureSchema = summarizedItem.extend({
  icon,
  steps: z.array(z.object({ text: z.string(), seconds: duration })).min(1),
  practiceAdvice: z.string(),
  caution: z.string(),
});

const talkDownScriptSchema = summarizedItem.extend({
  steps: z
    .array(z.object({ text: z.string(), audioUrl: z.string().nullable(), pauseS: z.number().int().min(0) }))
    .min(1),
});

const meditationSchema = summarizedItem.extend({
  narrator: z.string(),
  narrated: z.boolean(),
  palette,
  durationS: duration,
  audioUrl: z.string(),
  cues: z.array(z.object({ atS: z.number().int().min(0), text: z.string() })),
});

const interoceptiveExerciseSchema = item.extend({
  icon,
  sensations: z.string(),
  instructions: z.array(z.string()),
  durationS: duration,
  caution: z.string(),
});

export const contentBundleSchema: z.ZodType<ContentBundle, z.ZodTypeDef, unknown> = z.object({
  locale: z.enum(LOCALES),
  version: z.number().int(),
  chapters: z.array(chapterSchema),
  measures: z.array(measureSchema),
  talkDownScripts: z.array(talkDownScriptSchema).min(1),
  meditations: z.array(meditationSchema),
  dailyTasks: z.array(
    item.extend({ ...activity, hint: z.string(), programWeek: z.number().int().nullable() }),
  ),
  interoceptiveExercises: z.array(interoceptiveExerciseSchema),
  programWeeks: z.array(z.object({ number: z.number().int(), title: z.string(), summary: z.string() })),
});

/** Returns the script with `scriptId`, or the default script, which is the first. */
export function getTalkDownScript({ talkDownScripts }: ContentBundle, scriptId?: string): TalkDownScript {
  const script = talkDownScripts.find(({ id }) => id === scriptId) ?? talkDownScripts[0];
  if (!script) throw new Error('The content bundle has an empty talkDownScripts list.');
  return script;
}
