import { type Measure, toggleFavouriteMeasure } from '@leeward/core';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Icon } from '../../../components/Icon';
import { PressableBox } from '../../../components/PressableBox';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useServices, useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

export function FavouriteButton({ measure }: { measure: Measure }): ReactNode {
  const { t } = useTranslation('measures');
  const { haptics } = useServices();
  const { progress } = useStores();
  const showToast = useShowToast();
  const isFavourite = useStore(progress, ({ value }) => value.favouriteMeasureIds.includes(measure.id));
  const [toggleFavourite] = useSaveAction(async () => {
    haptics.playCue('selection');
    await progress.update((current) => toggleFavouriteMeasure(current, measure.id));
    showToast({ kind: 'success', message: t(isFavourite ? 'favouriteRemoved' : 'favouriteAdded') });
  });

  return (
    <PressableBox
      role="checkbox"
      aria-label={t('favourite', { title: measure.title })}
      aria-checked={isFavourite}
      alignItems="center"
      justifyContent="center"
      onPress={toggleFavourite}
    >
      <Icon icon={Heart} color={isFavourite ? 'favourite' : 'textMuted'} size={24} isFilled={isFavourite} />
    </PressableBox>
  );
}
