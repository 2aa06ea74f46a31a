import type { ApiSchemas } from '@leeward/core';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NavigationBar } from '../../../components/NavigationBar';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { StatusView } from '../../../components/StatusView';
import { Text } from '../../../components/Text';
import { ActionError } from '../components/ActionError';
import { Avatar } from '../components/Avatar';
import { QueryList } from '../components/QueryList';
import { useServerAction } from '../hooks/useServerAction';
import { useBlockedUsers, useSetBlocked } from '../queries/blocks';

import { MemberGate } from './MemberGate';

function BlockedUserCard({ userId, displayName }: ApiSchemas['BlockedUser']): ReactNode {
  const { t } = useTranslation('account');
  const setBlocked = useSetBlocked();
  const unblocking = useServerAction(() => setBlocked(userId, false), {
    confirmation: t('blocked.unblocked'),
  });

  return (
    <Card gap="s" paddingVertical="m">
      <Row>
        <Avatar name={displayName} />
        <Text variant="label" flex={1}>
          {displayName}
        </Text>
        <Button
          variant="secondary"
          size="small"
          label={t('blocked.unblock')}
          isBusy={unblocking.isBusy}
          onPress={unblocking.run}
        />
      </Row>
      <ActionError message={unblocking.errorMessage} />
    </Card>
  );
}

function BlockedUsers(): ReactNode {
  const { t } = useTranslation('account');
  const query = useBlockedUsers();
  return (
    <Screen>
      <NavigationBar title={t('blocked.title')} />
      <QueryList
        query={query}
        getKey={({ userId }) => userId}
        renderItem={(user) => <BlockedUserCard key={user.userId} {...user} />}
        emptyState={
          <StatusView icon={Ban} title={t('blocked.emptyTitle')} message={t('blocked.emptyBody')} />
        }
      />
    </Screen>
  );
}

export function BlockedUsersScreen(): ReactNode {
  return (
    <MemberGate>
      <BlockedUsers />
    </MemberGate>
  );
}
