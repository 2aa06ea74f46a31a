import {
  evaluateHealthAnswers,
  hasInteroceptiveOptIn,
  HEALTH_QUESTIONS,
  type HealthAnswers,
} from '@leeward/core';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { NavigationBar } from '../../../components/NavigationBar';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useStores } from '../../../providers/contexts';

const ANSWERS = ['no', 'yes'] as const;

export function HealthChecklist({ onSaved }: { onSaved?: () => void }): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const { healthScreening } = useStores();
  const [answers, setAnswers] = useState<HealthAnswers>({});
  const result = evaluateHealthAnswers(answers);

  const [saveResult, isSaving] = useSaveAction(async () => {
    if (!result) return;
    await healthScreening.update((previous) => ({
      result,
      includesDailyTasks: hasInteroceptiveOptIn(previous),
      updatedAt: Date.now(),
    }));
    onSaved?.();
  });

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      <ScrollBody>
        <Notice icon={Stethoscope} title={t('checklist.title')} message={t('checklist.body')} />
        {HEALTH_QUESTIONS.map((question) => (
          <Card key={question} role="radiogroup" aria-label={t(`questions.${question}`)} gap="m">
            <Text variant="label">{t(`questions.${question}`)}</Text>
            <Row gap="s">
              {ANSWERS.map((answer) => (
                <Box key={answer} flex={1}>
                  <Chip
                    role="radio"
                    label={t(`checklist.answers.${answer}`)}
                    isSelected={answers[question] === answer}
                    onPress={() => setAnswers({ ...answers, [question]: answer })}
                  />
                </Box>
              ))}
            </Row>
          </Card>
        ))}
      </ScrollBody>
      <ActionBar>
        <Button
          label={
            result
              ? t('checklist.submit')
              : t('checklist.progress', {
                  answered: Object.keys(answers).length,
                  total: HEALTH_QUESTIONS.length,
                })
          }
          isDisabled={!result}
          isBusy={isSaving}
          onPress={saveResult}
        />
      </ActionBar>
    </Screen>
  );
}
