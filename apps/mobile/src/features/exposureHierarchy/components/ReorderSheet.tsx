import { type ExposureStep, moveExposureStep } from '@leeward/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useSaveChange } from '../../../hooks/useSaveChange';
import { useStores } from '../../../providers/contexts';

const ARROW_STYLE = { color: 'primaryText', backgroundColor: 'primaryTint' } as const;

export function ReorderSheet({
  steps,
  onClose,
}: {
  steps: readonly ExposureStep[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['exposureHierarchy', 'common']);
  const { exposureSteps } = useStores();
  const moveStep = useSaveChange((step: ExposureStep, targetIndex: number) =>
    exposureSteps.update((current) => moveExposureStep(current, step, targetIndex, Date.now())),
  );

  return (
    <Sheet title={t('ladder.reorder')} onClose={onClose}>
      <ListCard>
        {steps.map((step, index) => (
          <ListRow
            key={step.id}
            title={step.situation}
            subtitle={t('difficulty', { level: step.difficulty })}
            trailing={
              <Row gap="s">
                <IconButton
                  {...ARROW_STYLE}
                  icon={ArrowUp}
                  label={t('ladder.moveUp', { situation: step.situation })}
                  isDisabled={index === 0}
                  onPress={() => moveStep(step, index - 1)}
                />
                <IconButton
                  {...ARROW_STYLE}
                  icon={ArrowDown}
                  label={t('ladder.moveDown', { situation: step.situation })}
                  isDisabled={index === steps.length - 1}
                  onPress={() => moveStep(step, index + 1)}
                />
              </Row>
            }
          />
        ))}
      </ListCard>
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
