import { type InfluenceAssociation, MIN_ASSOCIATION_DAY_COUNT } from '@leeward/core';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';

import { AssociationRow } from './AssociationRow';

/** Keeps a small delta from filling the bar only because it is the largest. */
const MIN_FULL_SCALE = 3;

export function AssociationTable({
  associations,
}: {
  associations: readonly InfluenceAssociation[];
}): ReactNode {
  const { t } = useTranslation('insights', { keyPrefix: 'associations' });
  const fullScale = Math.max(MIN_FULL_SCALE, ...associations.map(({ delta }) => Math.abs(delta ?? 0)));

  return (
    <>
      <SectionHeading title={t('title')} subtitle={t('subtitle')} />
      {associations.length === 0 ? (
        <Notice icon={Tags} message={t('empty')} />
      ) : (
        <>
          <ListCard>
            {associations.map((association) => (
              <AssociationRow
                key={association.influence.id}
                association={association}
                fullScale={fullScale}
              />
            ))}
          </ListCard>
          <Text variant="caption">{t('explanation', { count: MIN_ASSOCIATION_DAY_COUNT })}</Text>
        </>
      )}
    </>
  );
}
