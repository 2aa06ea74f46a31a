import { type BreathingPreset, type BreathingSettings, BUILT_IN_PATTERNS } from '@leeward/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../../providers/contexts';

interface NamedPattern {
  id: string;
  name: string;
  settings: BreathingSettings;
  /** Set for the user's own presets. */
  preset?: BreathingPreset;
}

/** Lists the user's presets, then the built-in patterns. */
export function useNamedPatterns(): NamedPattern[] {
  const { t } = useTranslation('breathing');
  const { presets } = useStore(useStores().breathing).value;
  return [
    ...presets.map((preset) => ({ id: preset.id, name: preset.name, settings: preset, preset })),
    ...BUILT_IN_PATTERNS.map(({ id, settings }) => ({ id, name: t(`patterns.${id}`), settings })),
  ];
}
