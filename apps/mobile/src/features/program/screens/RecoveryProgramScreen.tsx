import { isTaskOpen, listProgramStores } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import { StoreGate } from '../../../components/StoreGate';
import { useStores } from '../../../providers/contexts';
import { ProfessionalHelpNotice } from '../components/ProfessionalHelpNotice';
import { ProgramBanner } from '../components/ProgramBanner';
import { SkipTaskButton } from '../components/SkipTaskButton';
import { TaskButton } from '../components/TaskButton';
import { WeekCard } from '../components/WeekCard';
import { useRecoveryProgram } from '../hooks/useRecoveryProgram';

export function RecoveryProgramScreen(): ReactNode {
  const { t } = useTranslation('program');
  const stores = useStores();
  const program = useRecoveryProgram();

  if (!program) return <StoreGate title={t('title')} stores={listProgramStores(stores)} />;
  const { weeks, currentWeek, dailyTask, startDate } = program;

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollBody>
        <ProgramBanner program={program} />
        {startDate !== null && <ProfessionalHelpNotice startDate={startDate} />}
        {dailyTask && (
          <ListCard>
            <TaskButton task={dailyTask} />
            {isTaskOpen(dailyTask) && <SkipTaskButton taskId={dailyTask.id} />}
          </ListCard>
        )}
        <SectionHeading
          title={t('weeksTitle')}
          subtitle={t(currentWeek ? 'weeksSubtitle' : 'finishedSummary')}
        />
        {weeks.map((week) => (
          <WeekCard
            key={week.number}
            week={week}
            isCurrent={week === currentWeek}
            dailyTaskId={dailyTask?.id}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
