import { isTaskOpen, type WeekProgress } from '@leeward/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PressableBox } from '../../../components/PressableBox';
import { ProgressMarker } from '../../../components/ProgressMarker';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

const STATUS_STYLES = {
  open: { icon: Circle, iconColor: 'inputBorder', textColor: 'text' },
  today: { icon: CircleDot, iconColor: 'primaryText', textColor: 'primaryText' },
  done: { icon: CircleCheck, iconColor: 'positive', textColor: 'textMuted' },
  skipped: { icon: SkipForward, iconColor: 'textMuted', textColor: 'textMuted' },
} as const;

function TaskLine({ title, status }: { title: string; status: keyof typeof STATUS_STYLES }): ReactNode {
  const { t } = useTranslation('program');
  const { icon, iconColor, textColor } = STATUS_STYLES[status];
  return (
    <Row accessible role="listitem" aria-label={`${title}, ${t(`statuses.${status}`)}`}>
      <Box width={40} alignItems="center">
        <Icon icon={icon} color={iconColor} size={20} />
      </Box>
      <Text variant={status === 'today' ? 'bodyStrong' : 'body'} color={textColor} flex={1}>
        {title}
      </Text>
    </Row>
  );
}

interface WeekCardProps {
  week: WeekProgress;
  isCurrent: boolean;
  dailyTaskId: string | undefined;
}

export function WeekCard({ week, isCurrent, dailyTaskId }: WeekCardProps): ReactNode {
  const { t } = useTranslation('program');
  const [isExpanded, setIsExpanded] = useState(isCurrent);
  const doneCount = week.tasks.filter(({ status }) => status === 'done').length;
  const progress = t('taskProgress', { done: doneCount, total: week.tasks.length });

  return (
    <Card paddingVertical="none" borderColor={isCurrent ? 'primaryText' : 'border'}>
      <PressableBox
        aria-label={`${t('week', { week: week.number })}: ${week.title}, ${progress}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          title={week.title}
          subtitle={progress}
          leading={
            <ProgressMarker
              number={week.number}
              isCurrent={isCurrent}
              isCompleted={!week.tasks.some(isTaskOpen)}
            />
          }
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={20} />}
        />
      </PressableBox>
      {isExpanded && (
        <Box gap="m" paddingBottom="l">
          <Text color="textMuted">{week.summary}</Text>
          <Box role="list" gap="m">
            {week.tasks.map((task) => (
              <TaskLine
                key={task.id}
                title={task.title}
                status={task.id === dailyTaskId && isTaskOpen(task) ? 'today' : task.status}
              />
            ))}
          </Box>
        </Box>
      )}
    </Card>
  );
}
