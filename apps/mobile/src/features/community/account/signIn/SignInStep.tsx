import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ActionBar } from '../../../../components/ActionBar';
import { MoonEmblem } from '../../../../components/artwork/MoonEmblem';
import { Box } from '../../../../components/Box';
import { NavigationBar } from '../../../../components/NavigationBar';
import { Row } from '../../../../components/Row';
import { Screen } from '../../../../components/Screen';
import { ScrollBody } from '../../../../components/ScrollBody';
import { Text } from '../../../../components/Text';
import { useIsCompact } from '../../../../hooks/useIsCompact';

interface SignInStepProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Stays above the keyboard. */
  action: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

export function SignInStep({ title, message, action, scrollRef, children }: SignInStepProps): ReactNode {
  const { t } = useTranslation('account');
  const isCompact = useIsCompact();
  return (
    <Screen>
      <NavigationBar title={t('signIn')} />
      <ScrollBody ref={scrollRef}>
        <Row gap="l" marginVertical="s">
          {!isCompact && <MoonEmblem size={80} />}
          <Box flex={1} gap="xs">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Box>
        </Row>
        {children}
      </ScrollBody>
      <ActionBar>{action}</ActionBar>
    </Screen>
  );
}
