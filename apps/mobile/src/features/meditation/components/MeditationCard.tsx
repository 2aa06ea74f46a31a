import { type Meditation, roundToMinutes } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { PressableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MAX_FONT_SCALE } from '../../../theme';
import { useAvailabilityTag } from '../hooks/useAvailabilityTag';
import { useDownloadState } from '../hooks/useDownloadState';

import { MeditationArtwork } from './artwork/MeditationArtwork';
import { DownloadButton } from './DownloadButton';

export function MeditationCard({ meditation }: { meditation: Meditation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const availability = useAvailabilityTag(meditation);
  const download = useDownloadState(meditation);
  const isPlayable = useIsOnline() || download.status === 'finished';
  const { id, title, summary, narrator, durationS, palette } = meditation;
  const details = `${t('minutes', { count: roundToMinutes(durationS) })} · ${narrator}`;

  return (
    <Box>
      <PressableCard
        aria-label={[title, details, availability?.label, summary].filter(Boolean).join(', ')}
        padding="none"
        borderRadius="banner"
        overflow="hidden"
        onPress={() => navigation.navigate('MeditationPlayer', { meditationId: id })}
      >
        <Box minHeight={148} justifyContent="space-between" gap="xxl" padding="m" backgroundColor="onInverse">
          <MeditationArtwork palette={palette} moonSize={104} />
          <Row>{availability && <Tag {...availability} />}</Row>
          <Row alignItems="flex-end" paddingLeft="xs">
            <Text
              variant={isCompact ? 'cardTitle' : 'heading'}
              color="onPrimary"
              flex={1}
              // Keeps the title on the dark water, where it has enough contrast.
              maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
            >
              {title}
            </Text>
            <Box padding="m" borderRadius="full" backgroundColor={isPlayable ? 'inverse' : 'gradientShade'}>
              {isPlayable ? (
                <Icon icon={Play} color="onInverse" size={16} isFilled />
              ) : (
                <Icon icon={WifiOff} color="onPrimary" size={16} />
              )}
            </Box>
          </Row>
        </Box>
        <Box gap="xs" padding="l" paddingTop="m" marginRight="xxl">
          <Text variant="overline">{details}</Text>
          <Text variant="caption" marginRight="s">
            {summary}
          </Text>
        </Box>
      </PressableCard>
      {/* A sibling of the card, because screen readers cannot reach a control inside another. */}
      <Box position="absolute" right={11} bottom={12}>
        <DownloadButton meditation={meditation} />
      </Box>
    </Box>
  );
}
