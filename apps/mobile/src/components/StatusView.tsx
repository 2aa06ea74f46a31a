import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';

import { useIsCompact } from '../hooks/useIsCompact';

import { MoonEmblem } from './artwork/MoonEmblem';
import { Box } from './Box';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface StatusViewProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Marks the artwork with the cause, such as being offline. */
  icon?: LucideIcon;
  artworkSize?: number;
}

/** Fills a screen that is empty, offline, failed or finished. Its children are its actions. */
export function StatusView({
  title,
  message,
  icon,
  artworkSize = 176,
  children,
}: StatusViewProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="s" padding="l">
      <Box marginBottom="m">
        <MoonEmblem size={isCompact ? artworkSize * 0.625 : artworkSize} />
        {icon && (
          <Box
            position="absolute"
            right={-4}
            bottom={-4}
            padding="xs"
            borderRadius="full"
            backgroundColor="background"
          >
            <IconBadge icon={icon} size={isCompact ? 32 : 44} />
          </Box>
        )}
      </Box>
      <Text role="heading" variant="heading" textAlign="center">
        {title}
      </Text>
      <Text color="textMuted" textAlign="center" marginBottom="m">
        {message}
      </Text>
      <Box minWidth={180} maxWidth="100%" gap="s">
        {children}
      </Box>
    </Box>
  );
}
