import {
  createDiaryCsv,
  type DateRange,
  type DiaryEntry,
  type FileLocation,
  formatDate,
  getDiaryCsvFileName,
} from '@leeward/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInfluences } from '../../../hooks/useInfluences';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useLocale } from '../../../hooks/useSettings';
import { useWaitUntilVisible } from '../../../hooks/useWaitUntilVisible';
import { waitForPaint } from '../../../hooks/waitForPaint';
import { useServices } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

type ExportChannel = 'mail' | 'share';

/** Runs one export at a time. It never confirms sending, because neither platform reports that reliably. */
export function useDiaryExport(
  entries: readonly DiaryEntry[],
  range: DateRange,
): [exportEntries: (channel: ExportChannel) => void, activeChannel: ExportChannel | null] {
  const { t } = useTranslation('diaryExport');
  const { files, mail, sharing } = useServices();
  const locale = useLocale();
  const influences = useInfluences();
  const showToast = useShowToast();
  const waitUntilVisible = useWaitUntilVisible();
  const [lastChannel, setLastChannel] = useState<ExportChannel | null>(null);
  const subject = t('mailSubject', {
    startDate: formatDate(range.startDate, 'medium', locale),
    endDate: formatDate(range.endDate, 'medium', locale),
  });

  const [exportEntries, isExporting] = useSaveAction(async (channel: ExportChannel) => {
    setLastChannel(channel);
    await waitForPaint();
    const location: FileLocation = { directory: 'exports', name: getDiaryCsvFileName(range) };
    await files.writeText(location, createDiaryCsv(entries, influences));

    await waitUntilVisible();
    const uri = files.getUri(location);
    if (channel === 'mail' && (await mail.composeMail({ subject, attachmentUri: uri })) === 'opened') return;
    await sharing
      .shareFile({ uri, mimeType: 'text/csv' })
      .catch(() => showToast({ kind: 'error', message: t('shareFailed') }));
  });

  return [exportEntries, isExporting ? lastChannel : null];
}
