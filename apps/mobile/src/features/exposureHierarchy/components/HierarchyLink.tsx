import { findCurrentStep } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '../../../components/LinkCard';
import { useExposureHierarchy } from '../hooks/useExposureHierarchy';

export function HierarchyLink(): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const navigation = useNavigation();
  const hierarchy = useExposureHierarchy();

  function describeStatus(): string | undefined {
    if (hierarchy.length === 0) return undefined;
    return findCurrentStep(hierarchy)?.activeAttempt
      ? t('inProgress')
      : t('stepCount', { count: hierarchy.length });
  }

  return (
    <LinkCard
      icon={Footprints}
      tone="positive"
      title={t('title')}
      description={t('tagline')}
      status={describeStatus()}
      onPress={() => navigation.navigate('ExposureHierarchy')}
    />
  );
}
