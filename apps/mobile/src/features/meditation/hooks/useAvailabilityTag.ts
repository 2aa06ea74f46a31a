import type { Meditation } from '@leeward/core';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Tone } from '../../../theme';

import { useDownloadState } from './useDownloadState';

/** Describes whether `meditation` plays offline. Returns null when it can simply be streamed. */
export function useAvailabilityTag(meditation: Meditation): { label: string; tone: Tone } | null {
  const { t } = useTranslation('meditation', { keyPrefix: 'download' });
  const download = useDownloadState(meditation);
  const isOnline = useIsOnline();

  if (download.status === 'running') {
    const { fraction } = download;
    const label = fraction === null ? t('running') : t('progress', { percent: Math.round(fraction * 100) });
    return { label, tone: 'primary' };
  }
  if (download.status === 'finished') return { label: t('finished'), tone: 'positive' };
  if (!isOnline) return { label: t('unavailable'), tone: 'negative' };
  return download.status === 'outdated' ? { label: t('outdated'), tone: 'info' } : null;
}
