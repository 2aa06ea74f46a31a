import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { MeasureRow } from '../../../components/MeasureRow';
import { Text } from '../../../components/Text';
import { useContent } from '../../../content/useContent';
import { useFavouriteMeasures } from '../../../hooks/useFavouriteMeasures';

const SUGGESTION_COUNT = 3;

/** Lists the favourite measures, or a few suggestions until the user has chosen any. */
export function MeasureShortcuts(): ReactNode {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const favourites = useFavouriteMeasures();
  const suggestions = useContent().measures.slice(0, SUGGESTION_COUNT);
  const hasFavourites = favourites.length > 0;
  if (suggestions.length === 0) return null;

  return (
    <>
      <Text role="heading" variant="overline">
        {t(hasFavourites ? 'favouriteMeasures' : 'suggestedMeasures')}
      </Text>
      <ListCard>
        {(hasFavourites ? favourites : suggestions).map((measure) => (
          <MeasureRow
            key={measure.id}
            measure={measure}
            onPress={() => navigation.navigate('MeasurePractice', { measureId: measure.id, isAcute: true })}
          />
        ))}
      </ListCard>
    </>
  );
}
