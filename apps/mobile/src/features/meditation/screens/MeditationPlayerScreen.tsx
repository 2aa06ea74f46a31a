import type { StaticScreenProps } from '@react-navigation/native';
import { ThemeProvider } from '@shopify/restyle';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingContent } from '../../../components/MissingContent';
import { OverlayHost } from '../../../components/Overlay';
import { useContentSnapshot } from '../../../content/useContent';
import { darkTheme } from '../../../theme';
import { MeditationPlayer } from '../components/MeditationPlayer';

type Props = StaticScreenProps<{ meditationId: string }>;

export function MeditationPlayerScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation('meditation');
  const { meditations, locale } = useContentSnapshot();
  const [sessionIndex, setSessionIndex] = useState(0);
  const meditation = meditations.find(({ id }) => id === params.meditationId);
  if (!meditation) return <MissingContent title={t('missingTitle')} message={t('missingBody')} />;

  return (
    <ThemeProvider theme={darkTheme}>
      {/* The route's own host is outside this theme, and would draw a light sheet. */}
      <OverlayHost>
        <MeditationPlayer
          key={sessionIndex}
          meditation={meditation}
          locale={locale}
          onRestart={() => setSessionIndex(sessionIndex + 1)}
        />
      </OverlayHost>
    </ThemeProvider>
  );
}
