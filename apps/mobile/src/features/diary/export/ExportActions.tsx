import type { DateRange, DiaryEntry } from '@leeward/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../../providers/contexts';

import { useDiaryExport } from './useDiaryExport';

export function ExportActions({
  entries,
  range,
}: {
  entries: readonly DiaryEntry[];
  range: DateRange;
}): ReactNode {
  const { t } = useTranslation('diaryExport');
  const [exportEntries, activeChannel] = useDiaryExport(entries, range);
  // Without the labels, the two influence columns would be wrongly empty.
  const hasLabels = useStore(useStores().influences).status === 'ready';
  const isDisabled = !hasLabels || activeChannel !== null;

  if (entries.length === 0) {
    return (
      <ActionBar>
        <Notice icon={CalendarX} message={t('emptyRange')} />
      </ActionBar>
    );
  }

  return (
    <ActionBar flexDirection="row" flexWrap="wrap">
      <Button
        variant="secondary"
        flexGrow={1}
        label={t('share')}
        isDisabled={isDisabled}
        isBusy={activeChannel === 'share'}
        onPress={() => exportEntries('share')}
      />
      <Button
        flexGrow={2}
        icon={Mail}
        label={t('sendMail')}
        isDisabled={isDisabled}
        isBusy={activeChannel === 'mail'}
        onPress={() => exportEntries('mail')}
      />
    </ActionBar>
  );
}
