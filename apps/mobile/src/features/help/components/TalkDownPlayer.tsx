import { hasTalkDownEnded, type Locale, type TalkDownScript } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { MuteButton } from '../../../components/MuteButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { SeascapeFooter } from '../../../components/SeascapeFooter';
import { SessionScreen } from '../../../components/SessionScreen';
import { StepControls } from '../../../components/StepControls';
import { StepText } from '../../../components/StepText';
import { useTalkDown } from '../hooks/useTalkDown';

import { TalkDownEnding } from './TalkDownEnding';

interface TalkDownPlayerProps {
  script: TalkDownScript;
  locale: Locale;
  isMuted: boolean;
  onToggleMute: () => void;
}

export function TalkDownPlayer({ script, locale, isMuted, onToggleMute }: TalkDownPlayerProps): ReactNode {
  const { t } = useTranslation(['help', 'common', 'emergency']);
  const navigation = useNavigation();
  const [state, dispatch] = useTalkDown(script, locale, isMuted);
  const stepNumber = state.stepIndex + 1;

  if (hasTalkDownEnded(state)) {
    const outcome = state.status === 'relieved' ? 'relieved' : 'completed';
    return <TalkDownEnding outcome={outcome} isMuted={isMuted} onRestart={() => dispatch('restart')} />;
  }

  return (
    <SessionScreen
      headerCenter={
        <ProgressBar
          label={t('common:stepProgress', { step: stepNumber, total: state.stepCount })}
          fraction={stepNumber / state.stepCount}
        />
      }
      headerAction={<MuteButton isMuted={isMuted} onPress={onToggleMute} />}
    >
      <StepText text={script.steps[state.stepIndex]?.text ?? ''} />
      <SeascapeFooter>
        <StepControls
          isPaused={state.status === 'paused'}
          onPause={() => dispatch('pause')}
          onResume={() => dispatch('resume')}
          onNext={() => dispatch('next')}
        />
        <Box>
          <Button
            variant="inverse"
            size="large"
            label={t('feelBetter')}
            onPress={() => dispatch('reportRelief')}
          />
          <Button
            variant="text"
            label={t('emergency:title')}
            onPress={() => navigation.navigate('Emergency')}
          />
        </Box>
      </SeascapeFooter>
    </SessionScreen>
  );
}
