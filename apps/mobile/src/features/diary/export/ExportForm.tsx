import { type DateRange, formatNumber, getFullDiaryRange, listRecordsInRange } from '@leeward/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { DateRangeField } from '../../../components/DateRangeField';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import { useLocale } from '../../../hooks/useSettings';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';
import { DiaryStorageNotice } from '../components/DiaryStorageNotice';
import { TherapistSummaryLink } from '../components/TherapistSummaryLink';

import { ExportActions } from './ExportActions';

export function ExportForm(): ReactNode {
  const { t } = useTranslation('diaryExport');
  const locale = useLocale();
  const { months } = useStore(useStores().diary);
  const fullRange = getFullDiaryRange(months, useToday());
  const [chosenRange, setChosenRange] = useState<DateRange>();
  const range = chosenRange ?? fullRange;
  const entries = listRecordsInRange(months, range);

  return (
    <>
      <ScrollBody>
        <DiaryStorageNotice />
        <Banner
          title={t('bannerTitle')}
          titleVariant="heading"
          subtitle={t('introduction')}
          paddingBottom="xxl"
        />
        <SectionHeading title={t('period')} />
        <DateRangeField value={range} onChange={setChosenRange} fullRange={fullRange} />
        <ListCard>
          <ListRow
            title={t('entryCount', {
              count: entries.length,
              formattedCount: formatNumber(entries.length, locale),
            })}
            subtitle={t('fileDescription')}
            leading={<IconBadge icon={FileSpreadsheet} tone="positive" />}
          />
        </ListCard>
        <TherapistSummaryLink />
      </ScrollBody>
      <ExportActions entries={entries} range={range} />
    </>
  );
}
