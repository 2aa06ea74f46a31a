import { deleteExposureAttempt, type FinishedAttempt, formatDate, saveExposureAttempt } from '@leeward/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useLocale } from '../../../hooks/useSettings';
import { useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

export function AttemptCard({ attempt, number }: { attempt: FinishedAttempt; number: number }): ReactNode {
  const { t } = useTranslation(['exposureHierarchy', 'common']);
  const stores = useStores();
  const showToast = useShowToast();
  const locale = useLocale();
  const { prediction, beliefBeforePercent, omittedSafetyHabit, outcome } = attempt;

  const [restoreAttempt] = useSaveAction(() => saveExposureAttempt(stores, attempt));
  const [deleteAttempt] = useSaveAction(async () => {
    await deleteExposureAttempt(stores, attempt);
    const action = { label: t('common:undo'), onPress: restoreAttempt };
    showToast({ kind: 'success', message: t('step.attemptDeleted'), action });
  });

  return (
    <Card gap="s" marginTop="m">
      <Box position="absolute" top={4} right={4} zIndex={1}>
        <IconButton icon={Trash} label={t('step.deleteAttempt', { number })} onPress={deleteAttempt} />
      </Box>
      <Text variant="overline" marginRight="xxl">
        {t('step.attemptTitle', { number })} · {formatDate(attempt.date, 'medium', locale)}
      </Text>
      <Text variant="label">{prediction}</Text>
      <Row flexWrap="wrap" gap="s">
        <Tag tone={outcome.result === 'no' ? 'positive' : 'info'} label={t(`results.${outcome.result}`)} />
        <Text variant="caption">
          {t('step.beliefChange', { before: beliefBeforePercent, after: outcome.beliefAfterPercent })}
        </Text>
      </Row>
      {outcome.observation !== '' && <Text>{outcome.observation}</Text>}
      {omittedSafetyHabit !== '' && (
        <Text variant="caption">{t('step.omitted', { habit: omittedSafetyHabit })}</Text>
      )}
    </Card>
  );
}
