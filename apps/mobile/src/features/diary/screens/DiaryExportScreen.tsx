import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { useStores } from '../../../providers/contexts';
import { ExportForm } from '../export/ExportForm';

export function DiaryExportScreen(): ReactNode {
  const { t } = useTranslation('diaryExport');
  const { status } = useStore(useStores().diary);
  return (
    <Screen>
      <NavigationBar title={t('title')} />
      {status === 'loading' ? (
        <ScrollBody>
          <Skeleton />
        </ScrollBody>
      ) : (
        <ExportForm />
      )}
    </Screen>
  );
}
