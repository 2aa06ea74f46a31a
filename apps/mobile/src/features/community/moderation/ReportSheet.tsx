import { REPORT_REASONS, type ReportReason } from '@leeward/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PressableBox } from '../../../components/PressableBox';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { ActionError } from '../components/ActionError';
import { ACTION_BADGE_SIZE } from '../components/ActionRow';
import { useMember } from '../hooks/useMember';
import { useServerAction } from '../hooks/useServerAction';
import { useRefreshPosts } from '../queries/posts';

import type { PostSheetProps } from './PostSheets';
import { REASON_BADGES } from './reasonBadges';

interface ReasonOptionProps {
  reason: ReportReason;
  isSelected: boolean;
  onSelect: (reason: ReportReason) => void;
}

function ReasonOption({ reason, isSelected, onSelect }: ReasonOptionProps): ReactNode {
  const { t } = useTranslation('moderation');
  const title = t(`reasons.${reason}`);
  const description = t(`reasonDescriptions.${reason}`);
  return (
    <PressableBox
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      onPress={() => onSelect(reason)}
    >
      <ListRow
        title={title}
        subtitle={description}
        leading={<IconBadge {...REASON_BADGES[reason]} size={ACTION_BADGE_SIZE} />}
        trailing={
          isSelected ? (
            <Icon icon={CircleCheck} color="primaryText" />
          ) : (
            <Icon icon={Circle} color="inputBorder" />
          )
        }
      />
    </PressableBox>
  );
}

export function ReportSheet({ post, onClose }: PostSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { api } = useMember();
  const refreshPosts = useRefreshPosts();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const reporting = useServerAction(
    (reason: ReportReason) => api.createReport({ ...post.target, reason }).then(refreshPosts),
    { confirmation: t('report.sent'), onSuccess: onClose },
  );

  return (
    <Sheet title={t('report.title')} onClose={onClose}>
      <Text>{t('report.intro')}</Text>
      <ListCard>
        {REPORT_REASONS.map((reason) => (
          <ReasonOption
            key={reason}
            reason={reason}
            isSelected={reason === selectedReason}
            onSelect={setSelectedReason}
          />
        ))}
      </ListCard>
      {selectedReason === 'harm' && (
        <Notice tone="negative" icon={PhoneCall} message={t('report.emergency')} />
      )}
      <ActionError message={reporting.errorMessage} />
      <Button
        label={t('report.send')}
        isDisabled={!selectedReason}
        isBusy={reporting.isBusy}
        onPress={() => selectedReason && reporting.run(selectedReason)}
      />
    </Sheet>
  );
}
