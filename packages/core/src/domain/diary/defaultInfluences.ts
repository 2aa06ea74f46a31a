import type { Locale } from '../locale';
import { isSameLabel } from '../text';

import type { Influence, Polarity } from './influence';

/** The ids are the same on every phone, so that a restored backup matches them. */
const DEFAULT_INFLUENCES: readonly ({ id: string; polarity: Polarity } & Record<Locale, string>)[] = [
  {
    id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0001',
    polarity: 'positive',
    en: 'Slept well',
    de: 'Gut geschlafen',
  },
  { id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0002', polarity: 'positive', en: 'Exercise', de: 'Bewegung' },
  { id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0003', polarity: 'positive', en: 'Friends', de: 'Freunde' },
  { id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0004', polarity: 'positive', en: 'Ate well', de: 'Gut gegessen' },
  {
    id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0005',
    polarity: 'positive',
    en: 'Time outside',
    de: 'Frische Luft',
  },
  { id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0006', polarity: 'negative', en: 'Coffee', de: 'Kaffee' },
  { id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0007', polarity: 'negative', en: 'Stress', de: 'Stress' },
  { id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0008', polarity: 'negative', en: 'Alcohol', de: 'Alkohol' },
  { id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0009', polarity: 'negative', en: 'Poor sleep', de: 'Wenig Schlaf' },
  { id: '6c1f0d52-8a3e-4b71-9d40-5e2a7c9b0010', polarity: 'negative', en: 'Conflict', de: 'Streit' },
];

function createDefaultInfluences(locale: Locale): Influence[] {
  return DEFAULT_INFLUENCES.map(({ id, polarity, ...labels }) => ({
    id,
    label: labels[locale],
    polarity,
    archived: false,
    updatedAt: 0,
  }));
}

/**
 * Returns the user's influences, or the defaults while `stored` is null. An unedited default is
 * labelled in `locale`, unless that label would duplicate one of the user's own.
 */
export function resolveInfluences(stored: readonly Influence[] | null, locale: Locale): Influence[] {
  const defaults = createDefaultInfluences(locale);
  if (stored === null) return defaults;

  const editedInfluences = stored.filter(({ updatedAt }) => updatedAt > 0);
  return stored.map((influence) => {
    const label = defaults.find(({ id }) => id === influence.id)?.label;
    if (label === undefined || influence.updatedAt > 0) return influence;
    const isDuplicate = editedInfluences.some((other) => isSameLabel(other.label, label));
    return isDuplicate ? influence : { ...influence, label };
  });
}
