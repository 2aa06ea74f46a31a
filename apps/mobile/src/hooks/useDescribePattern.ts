import { type BreathingSettings, listPhases } from '@leeward/core';
import { useTranslation } from 'react-i18next';

const NO_BREAK_SPACE = '\u00A0';

/** Returns a function that describes breathing settings, such as "In 4 · out 6 · 12 rounds". */
export function useDescribePattern(): (settings: BreathingSettings) => string {
  const { t } = useTranslation('breathing');
  return (settings) =>
    [
      ...listPhases(settings).map(({ phase, seconds }) => t(`phaseLengths.${phase}`, { seconds })),
      t('roundCount', { count: settings.rounds }),
    ]
      .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
      .join(' · ');
}
