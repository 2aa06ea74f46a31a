import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { useServices } from '../providers/contexts';

import { Box } from './Box';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

interface ExternalLinkRowProps extends Omit<ListRowProps, 'onPress'> {
  url: string;
  /** The number or address as the user would enter it on another device. */
  target: string;
}

/** Opens the dialler, the messaging app or the browser. */
export function ExternalLinkRow({ url, target, leading, ...rowProps }: ExternalLinkRowProps): ReactNode {
  const { t } = useTranslation('emergency');
  const { links } = useServices();
  const hasLargeText = useHasLargeText();
  const [hasFailed, setHasFailed] = useState(false);

  async function openLink(): Promise<void> {
    setHasFailed(!(await links.openUrl(url)));
  }

  return (
    <Box>
      <ListRow {...rowProps} leading={!hasLargeText && leading} onPress={() => void openLink()} />
      {hasFailed && (
        <Text role="alert" selectable marginBottom="m">
          {t('linkFailed', { target })}
        </Text>
      )}
    </Box>
  );
}
