import { assignDailyTask, restoreSkippedTask, skipTask, toIsoDate } from '@leeward/core';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useContent } from '../../../content/useContent';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useStores } from '../../../providers/contexts';
import { useShowToast } from '../../../providers/ToastProvider';

export function SkipTaskButton({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const stores = useStores();
  const content = useContent();
  const showToast = useShowToast();

  const [undoSkip] = useSaveAction(() =>
    stores.taskSchedule.update((schedule) => restoreSkippedTask(schedule, taskId, new Date())),
  );
  const [saveSkip] = useSaveAction(async () => {
    const now = new Date();
    await stores.taskSchedule.update((schedule) => skipTask(schedule, taskId, now));
    await assignDailyTask(stores, { content, today: toIsoDate(now) });
    showToast({
      kind: 'success',
      message: t('skipped'),
      action: { label: t('common:undo'), onPress: undoSkip },
    });
  });

  return <Button variant="text" size="small" icon={SkipForward} label={t('skip')} onPress={saveSkip} />;
}
