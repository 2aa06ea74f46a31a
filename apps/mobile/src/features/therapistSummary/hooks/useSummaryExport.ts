import type { FileLocation, TherapistSummary } from '@leeward/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAction } from '../../../hooks/useSaveAction';
import { useLocale } from '../../../hooks/useSettings';
import { useWaitUntilVisible } from '../../../hooks/useWaitUntilVisible';
import { waitForPaint } from '../../../hooks/waitForPaint';
import { useServices } from '../../../providers/contexts';
import { DOCUMENT_NAMESPACES } from '../document/blocks';
import { renderSummaryDocument } from '../document/renderSummaryDocument';

interface SummaryExport {
  exportSummary: (summary: TherapistSummary) => void;
  isExporting: boolean;
  hasFailed: boolean;
}

export function useSummaryExport(): SummaryExport {
  const { t } = useTranslation(DOCUMENT_NAMESPACES);
  const locale = useLocale();
  const { documents, files, sharing } = useServices();
  const waitUntilVisible = useWaitUntilVisible();
  const [hasFailed, setHasFailed] = useState(false);

  const [exportSummary, isExporting] = useSaveAction(async (summary: TherapistSummary) => {
    const location: FileLocation = {
      directory: 'exports',
      name: `leeward-summary-${summary.range.endDate}.pdf`,
    };
    setHasFailed(false);
    await waitForPaint();
    try {
      await documents.createPdf(renderSummaryDocument(summary, { t, locale }), location);
      await waitUntilVisible();
      await sharing.shareFile({ uri: files.getUri(location), mimeType: 'application/pdf' });
    } catch {
      setHasFailed(true);
    }
  });

  return { exportSummary, isExporting, hasFailed };
}
