import { getTalkDownScript, hasTalkDownEnded } from '@leeward/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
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
import { useContentSnapshot } from '../../../content/useContent';
import { useSettings } from '../../../hooks/useSettings';
import { TalkDownEnding } from '../components/TalkDownEnding';
import { useTalkDown } from '../hooks/useTalkDown';

type Props = StaticScreenProps<{ scriptId?: string; isSilent?: boolean }>;

/** Among other people, a voice that starts by itself would draw attention. */
const SILENT_SCRIPT_ID = 'public';

export function TalkDownScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation(['help', 'common', 'emergency']);
  const navigation = useNavigation();
  const content = useContentSnapshot();
  const { voice } = useSettings();
  const script = getTalkDownScript(content, params.scriptId);
  const startsMuted = !voice || (params.isSilent ?? script.id === SILENT_SCRIPT_ID);
  const [state, dispatch] = useTalkDown(script, content.locale, startsMuted);
  const stepNumber = state.stepIndex + 1;

  if (hasTalkDownEnded(state)) return <TalkDownEnding state={state} onRestart={() => dispatch('restart')} />;

  return (
    <SessionScreen
      headerCenter={
        <ProgressBar
          label={t('common:stepProgress', { step: stepNumber, total: state.stepCount })}
          fraction={stepNumber / state.stepCount}
        />
      }
      headerAction={<MuteButton isMuted={state.isMuted} onPress={() => dispatch('toggleMute')} />}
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
