import { findTimelinePosition, getTimelineDurationS, type Locale, type Measure } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { MuteButton } from '../../../components/MuteButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { SeascapeFooter } from '../../../components/SeascapeFooter';
import { SessionScreen } from '../../../components/SessionScreen';
import { StepControls } from '../../../components/StepControls';
import { StepText } from '../../../components/StepText';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useSessionTimer } from '../../../hooks/useSessionTimer';
import { useSpokenLine } from '../../../hooks/useSpokenLine';

import { PracticeCaution } from './PracticeCaution';
import { PracticeSummary } from './PracticeSummary';
import { StepCountdown } from './StepCountdown';

interface PracticeSessionProps {
  measure: Measure;
  locale: Locale;
  isAcute: boolean;
  isMuted: boolean;
  onToggleMute: () => void;
  onRestart: () => void;
}

export function PracticeSession(props: PracticeSessionProps): ReactNode {
  const { measure, locale, isAcute, isMuted, onToggleMute, onRestart } = props;
  const { t } = useTranslation(['common', 'emergency']);
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const [skippedS, setSkippedS] = useState(0);
  const [{ status, elapsedS }, timer] = useSessionTimer(getTimelineDurationS(measure.steps));
  const position = status === 'done' ? null : findTimelinePosition(measure.steps, elapsedS);
  useSpokenLine(status === 'running' ? position?.step : undefined, locale, isMuted);

  if (!position) {
    return (
      <PracticeSummary
        measure={measure}
        practisedS={elapsedS - skippedS}
        isAcute={isAcute}
        onRestart={onRestart}
      />
    );
  }
  const { step, stepIndex, remainingS } = position;
  const stepProgress = { step: stepIndex + 1, total: measure.steps.length };
  const countdown = <StepCountdown remainingS={remainingS} durationS={step.seconds} />;

  function skipStep(): void {
    setSkippedS(skippedS + remainingS);
    timer.skipTo(elapsedS + remainingS);
  }

  return (
    <SessionScreen
      onClose={timer.stop}
      headerCenter={
        <Row>
          <Box flex={1}>
            <ProgressBar
              label={t('stepProgress', stepProgress)}
              fraction={stepProgress.step / stepProgress.total}
            />
          </Box>
          {isCompact && countdown}
        </Row>
      }
      headerAction={<MuteButton isMuted={isMuted} onPress={onToggleMute} />}
    >
      {isAcute && measure.caution !== '' && <PracticeCaution caution={measure.caution} />}
      <StepText text={step.text} />
      {!isCompact && <Box marginBottom="l">{countdown}</Box>}
      <SeascapeFooter>
        <Box paddingBottom={isAcute ? 'none' : 'xl'}>
          <StepControls
            isPaused={status === 'paused'}
            onPause={timer.pause}
            onResume={timer.start}
            onNext={skipStep}
          />
          {isAcute && (
            <Button
              variant="text"
              label={t('emergency:title')}
              onPress={() => navigation.navigate('Emergency')}
            />
          )}
        </Box>
      </SeascapeFooter>
    </SessionScreen>
  );
}
