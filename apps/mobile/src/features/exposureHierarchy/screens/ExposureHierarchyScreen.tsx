import { findCurrentStep, MAX_EXPOSURE_STEP_COUNT } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/NavigationBar';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import { StatusView } from '../../../components/StatusView';
import { CurrentStepBanner } from '../components/CurrentStepBanner';
import { HierarchyGate } from '../components/HierarchyGate';
import { ReorderSheet } from '../components/ReorderSheet';
import { StepRow } from '../components/StepRow';
import { useExposureHierarchy } from '../hooks/useExposureHierarchy';

export function ExposureHierarchyScreen(): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const navigation = useNavigation();
  const hierarchy = useExposureHierarchy();
  const [isReordering, setIsReordering] = useState(false);
  const currentStep = findCurrentStep(hierarchy);
  const isFull = hierarchy.length >= MAX_EXPOSURE_STEP_COUNT;

  return (
    <HierarchyGate>
      <Screen>
        <NavigationBar title={t('title')}>
          {hierarchy.length > 1 && (
            <IconButton
              icon={ArrowUpDown}
              label={t('ladder.reorder')}
              onPress={() => setIsReordering(true)}
            />
          )}
        </NavigationBar>
        <ScrollBody>
          {hierarchy.length === 0 ? (
            <StatusView icon={Footprints} title={t('ladder.emptyTitle')} message={t('ladder.emptyBody')} />
          ) : (
            <>
              <CurrentStepBanner progress={currentStep} />
              <SectionHeading
                title={t('ladder.listTitle')}
                detail={t('stepCount', { count: hierarchy.length })}
              />
              <Box>
                {hierarchy.map((progress, index) => (
                  <StepRow
                    key={progress.step.id}
                    progress={progress}
                    index={index}
                    isLast={index === hierarchy.length - 1}
                    isCurrent={progress === currentStep}
                  />
                ))}
              </Box>
            </>
          )}
        </ScrollBody>
        <ActionBar>
          {isFull ? (
            <Notice message={t('ladder.full', { count: MAX_EXPOSURE_STEP_COUNT })} />
          ) : (
            <Button
              variant={currentStep ? 'secondary' : 'primary'}
              icon={Plus}
              label={t('ladder.add')}
              onPress={() => navigation.navigate('ExposureStepEditor')}
            />
          )}
        </ActionBar>
        {isReordering && (
          <ReorderSheet steps={hierarchy.map(({ step }) => step)} onClose={() => setIsReordering(false)} />
        )}
      </Screen>
    </HierarchyGate>
  );
}
