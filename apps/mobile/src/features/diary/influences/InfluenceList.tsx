import { type Influence, POLARITIES } from '@leeward/core';
import Archive from 'lucide-react-native/icons/archive';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { StatusView } from '../../../components/StatusView';
import { Text } from '../../../components/Text';
import { useInfluences } from '../../../hooks/useInfluences';

import { POLARITY_ICONS } from './polarityIcons';

const GROUPS = [...POLARITIES, 'archived'] as const;
const GROUP_ICONS = { ...POLARITY_ICONS, archived: Archive };

export function InfluenceList({ onSelect }: { onSelect: (influence: Influence) => void }): ReactNode {
  const { t } = useTranslation('influences');
  const influences = useInfluences();
  if (influences.length === 0) return <StatusView title={t('emptyTitle')} message={t('emptyBody')} />;

  const sections = GROUPS.map((group) => ({
    group,
    members: influences.filter(({ archived, polarity }) => group === (archived ? 'archived' : polarity)),
  })).filter(({ members }) => members.length > 0);

  return (
    <>
      <Text color="textMuted">{t('introduction')}</Text>
      {sections.map(({ group, members }) => (
        <Fragment key={group}>
          <SectionHeading
            title={t(`groups.${group}`)}
            subtitle={group === 'archived' ? t('archivedHint') : undefined}
          />
          <ListCard>
            {members.map((influence) => (
              <ListRow
                key={influence.id}
                title={influence.label}
                leading={<IconBadge icon={GROUP_ICONS[group]} tone={influence.polarity} size={32} />}
                onPress={() => onSelect(influence)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
