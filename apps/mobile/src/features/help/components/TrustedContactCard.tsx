import { createPhoneUrl } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLinkRow } from '../../../components/ExternalLinkRow';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { useSettings } from '../../../hooks/useSettings';

export function TrustedContactCard(): ReactNode {
  const { t } = useTranslation('emergency');
  const navigation = useNavigation();
  const { trustedContact } = useSettings();
  const openForm = (): void => navigation.navigate('TrustedContact');

  return (
    <>
      <SectionHeading title={t('contact.heading')} />
      {trustedContact ? (
        <ListCard>
          <ExternalLinkRow
            url={createPhoneUrl('call', trustedContact.number)}
            target={trustedContact.number}
            title={t('contact.call', { name: trustedContact.name })}
            subtitle={trustedContact.number}
            leading={<IconBadge icon={Heart} tone="favourite" />}
          />
          <ListRow title={t('contact.edit')} onPress={openForm} />
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            title={t('contact.add')}
            subtitle={t('contact.addHint')}
            leading={<IconBadge icon={UserPlus} tone="favourite" />}
            onPress={openForm}
          />
        </ListCard>
      )}
    </>
  );
}
