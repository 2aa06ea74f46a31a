import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Notice } from '../../../components/Notice';
import { useImageSource } from '../../../content/useContent';
import type { MediaSource } from '../../../services/types';

/** Reserves the space of a shipped illustration, so that the text does not move when it loads. */
const DEFAULT_ASPECT_RATIO = 1080 / 756;

interface ChapterIllustrationProps {
  mediaPath: string;
  description: string;
}

export function ChapterIllustration({ mediaPath, description }: ChapterIllustrationProps): ReactNode {
  const { t } = useTranslation('knowledge');
  const source = useImageSource(mediaPath);
  const [failedSource, setFailedSource] = useState<MediaSource | null>(null);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  if (source === null || source === failedSource) {
    return <Notice tone="primary" icon={ImageOff} title={t('imageUnavailable')} message={description} />;
  }
  return (
    <Box marginVertical="xs" borderRadius="banner" backgroundColor="primaryTint" overflow="hidden">
      <Image
        accessible
        accessibilityLabel={description}
        source={source}
        style={{ width: '100%', aspectRatio }}
        onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
        onError={() => setFailedSource(source)}
      />
    </Box>
  );
}
