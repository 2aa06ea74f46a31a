import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingContent } from '../../../components/MissingContent';
import { useContentSnapshot } from '../../../content/useContent';
import { useMuteToggle } from '../../../hooks/useMuteToggle';
import { PracticeSession } from '../components/PracticeSession';

/** `isAcute` marks a session started from Help now, which shows the caution and no points. */
type Props = StaticScreenProps<{ measureId: string; isAcute?: boolean }>;

export function MeasurePracticeScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation('measures');
  const { measures, locale } = useContentSnapshot();
  const [sessionIndex, setSessionIndex] = useState(0);
  const [isMuted, toggleMute] = useMuteToggle();
  const measure = measures.find(({ id }) => id === params.measureId);
  if (!measure) return <MissingContent title={t('missingTitle')} message={t('missingBody')} />;

  return (
    <PracticeSession
      key={`${locale}/${sessionIndex}`}
      measure={measure}
      locale={locale}
      isAcute={params.isAcute ?? false}
      isMuted={isMuted}
      onToggleMute={toggleMute}
      onRestart={() => setSessionIndex(sessionIndex + 1)}
    />
  );
}
