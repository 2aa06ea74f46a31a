import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppActivity } from '../../../hooks/useAppActivity';
import { useOnInterruption } from '../../../hooks/useOnInterruption';
import { useLocale } from '../../../hooks/useSettings';
import { useServices } from '../../../providers/contexts';

interface VoiceTest {
  problem: 'missing' | 'failed' | null;
  isSpeaking: boolean;
  toggleSample: () => void;
}

export function useVoiceTest(): VoiceTest {
  const sample = useTranslation('settings').t('voice.sample');
  const { speech } = useServices();
  const locale = useLocale();
  const isActive = useAppActivity() === 'active';
  const [problem, setProblem] = useState<VoiceTest['problem']>(null);
  const [isSpeaking, setIsSpeaking] = useState(false);
  useOnInterruption(() => setIsSpeaking(false));

  // Checks again on return to the app, because the user may have installed a voice meanwhile.
  useEffect(() => {
    if (!isActive) return;
    let isCurrent = true;
    void speech.hasVoice(locale).then((hasVoice) => {
      if (isCurrent) setProblem(hasVoice ? null : 'missing');
    });
    return () => {
      isCurrent = false;
    };
  }, [speech, locale, isActive]);

  useEffect(() => {
    if (!isSpeaking) return;
    void speech.speak(sample, locale).then((outcome) => {
      setIsSpeaking(false);
      if (outcome === 'finished') setProblem(null);
      if (outcome === 'failed') setProblem((current) => current ?? 'failed');
    });
    return speech.stop;
  }, [speech, sample, locale, isSpeaking]);

  return { problem, isSpeaking, toggleSample: () => setIsSpeaking(!isSpeaking) };
}
