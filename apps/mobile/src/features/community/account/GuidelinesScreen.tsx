import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';

import { GuidelineList } from './GuidelineList';

export function GuidelinesScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen>
      <NavigationBar title={t('guidelines.title')} />
      <ScrollBody>
        <GuidelineList />
      </ScrollBody>
    </Screen>
  );
}
