import type { Influence } from '@leeward/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { useStores } from '../../../providers/contexts';
import { DiaryStorageNotice } from '../components/DiaryStorageNotice';
import { InfluenceList } from '../influences/InfluenceList';
import { InfluenceSheet } from '../influences/InfluenceSheet';

export function InfluencesScreen(): ReactNode {
  const { t } = useTranslation('influences');
  const { status } = useStore(useStores().influences);
  const [sheet, setSheet] = useState<{ influence?: Influence } | null>(null);

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollBody>
        <DiaryStorageNotice />
        {status === 'loading' && <Skeleton />}
        {status === 'ready' && <InfluenceList onSelect={(influence) => setSheet({ influence })} />}
      </ScrollBody>
      <ActionBar>
        <Button icon={Plus} label={t('add')} isDisabled={status !== 'ready'} onPress={() => setSheet({})} />
      </ActionBar>
      {sheet && (
        <InfluenceSheet
          influence={sheet.influence}
          initialPolarity={sheet.influence?.polarity ?? 'positive'}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
