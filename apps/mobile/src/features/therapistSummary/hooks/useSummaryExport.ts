import type { FileLocation, TherapistSummary } from '@leeward/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAction } from '../../../hooks/useSaveAction';
import { useLocale } from '../../../hooks/useSettings';
import { useServices } from '../../../providers/contexts';
import { useAppLock } from '../../../providers/lockContext';
import { DOCUMENT_NAMESPACES } from '../document/blocks';
import { renderSummaryDocument } from '../document/renderSummaryDocument';

type ExportState = { stage: 'idle' | 'rendering' | 'failed' } | { stage: 'rendered'; uri: string };

export function useSummaryExport(): [
  exportSummary: (summary: TherapistSummary) => void,
  stage: ExportState['stage'],
] {
  const { t } = useTranslation(DOCUMENT_NAMESPACES);
  const locale = useLocale();
  const { documents, files, sharing } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useAppLock().status === 'unlocked' && isFocused;
  const [state, setState] = useState<ExportState>({ stage: 'idle' });

  // The share sheet waits for this screen: it must open over neither the lock screen nor the help flow.
  useEffect(() => {
    if (state.stage !== 'rendered' || !isVisible) return;
    sharing.shareFile({ uri: state.uri, mimeType: 'application/pdf' }).then(
      () => setState({ stage: 'idle' }),
      () => setState({ stage: 'failed' }),
    );
  }, [state, isVisible, sharing]);

  const [exportSummary] = useSaveAction(async (summary: TherapistSummary) => {
    const location: FileLocation = {
      directory: 'exports',
      name: `leeward-summary-${summary.range.endDate}.pdf`,
    };
    setState({ stage: 'rendering' });
    try {
      await documents.createPdf(renderSummaryDocument(summary, { t, locale }), location);
      setState({ stage: 'rendered', uri: files.getUri(location) });
    } catch {
      setState({ stage: 'failed' });
    }
  });

  return [exportSummary, state.stage];
}
