import type { StaticScreenProps } from '@react-navigation/native';
import { ThemeProvider } from '@shopify/restyle';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingContent } from '../../../components/MissingContent';
import { useContentSnapshot } from '../../../content/useContent';
import { darkTheme } from '../../../theme';
import { ScreeningGate } from '../components/ScreeningGate';
import { TrialPreparation } from '../components/TrialPreparation';
import { TrialSession } from '../components/TrialSession';

export function InteroceptiveExerciseScreen({
  route: { params },
}: StaticScreenProps<{ exerciseId: string }>): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const exercise = useContentSnapshot().interoceptiveExercises.find(({ id }) => id === params.exerciseId);
  const [expectedFear, setExpectedFear] = useState<number | null>(null);

  if (!exercise) return <MissingContent title={t('missing.title')} message={t('missing.body')} />;
  return (
    <ScreeningGate>
      {expectedFear === null ? (
        <TrialPreparation exercise={exercise} onStart={setExpectedFear} />
      ) : (
        <ThemeProvider theme={darkTheme}>
          <TrialSession
            exercise={exercise}
            expectedFear={expectedFear}
            onRestart={() => setExpectedFear(null)}
          />
        </ThemeProvider>
      )}
    </ScreeningGate>
  );
}
