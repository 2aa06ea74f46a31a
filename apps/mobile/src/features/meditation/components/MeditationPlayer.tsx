import type { Locale, Meditation } from '@leeward/core';
import type { ReactNode } from 'react';

import { Box } from '../../../components/Box';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { MAX_FONT_SCALE, useThemeTokens } from '../../../theme';
import { useGuidance } from '../hooks/useGuidance';
import { useMeditationPlayback } from '../hooks/useMeditationPlayback';

import { Caption } from './Caption';
import { LoadFailure } from './LoadFailure';
import { MeditationSummary } from './MeditationSummary';
import { PlayerArtwork } from './PlayerArtwork';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';

interface MeditationPlayerProps {
  meditation: Meditation;
  locale: Locale;
  onRestart: () => void;
}

export function MeditationPlayer({ meditation, locale, onRestart }: MeditationPlayerProps): ReactNode {
  const { spacing } = useThemeTokens();
  const isCompact = useIsCompact();
  const [session, controls] = useMeditationPlayback(meditation);
  const guidance = useGuidance(meditation, session, locale);
  const hasFailed = session.state === 'failed';

  if (session.state === 'finished') {
    return <MeditationSummary meditation={meditation} session={session} onRestart={onRestart} />;
  }
  return (
    <Screen>
      <PlayerHeader meditation={meditation} />
      <ScrollBody
        alwaysBounceVertical={false}
        contentContainerStyle={{
          paddingHorizontal: spacing.xl,
          paddingBottom: hasFailed ? spacing.l : spacing.xs,
        }}
      >
        <PlayerArtwork palette={meditation.palette} isDimmed={session.isPlaying && !meditation.narrated} />
        <Box gap="xxs" marginTop={isCompact ? 'none' : 'm'}>
          <Text
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
            textAlign="center"
          >
            {meditation.title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.heading} textAlign="center">
            {guidance.narratorLabel}
          </Text>
        </Box>
        {hasFailed ? (
          <LoadFailure meditation={meditation} onRetry={controls.loadAudio} />
        ) : (
          <Caption text={guidance.caption} />
        )}
      </ScrollBody>
      {!hasFailed && (
        <PlayerControls meditation={meditation} session={session} controls={controls} guidance={guidance} />
      )}
    </Screen>
  );
}
