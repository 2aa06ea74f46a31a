import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';

export function InvitationBanner(): ReactNode {
  const { t } = useTranslation(['community', 'account']);
  const navigation = useNavigation();
  return (
    <Banner title={t('invitation.title')} titleVariant="heading" subtitle={t('invitation.body')}>
      <Button variant="inverse" label={t('account:signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Banner>
  );
}
