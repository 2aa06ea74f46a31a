import { getTrailingRange } from '@leeward/core';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DateRangeField } from '../../../components/DateRangeField';
import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { StoreGate } from '../../../components/StoreGate';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useToday';
import { useStores } from '../../../providers/contexts';
import { GRADIENTS } from '../../../theme';
import { KeyFigureCard } from '../components/KeyFigureCard';
import { useSummaryExport } from '../hooks/useSummaryExport';
import { useTherapistSummary } from '../hooks/useTherapistSummary';

const DEFAULT_DAY_COUNT = 90;

export function TherapistSummaryScreen(): ReactNode {
  const { t } = useTranslation('therapistSummary');
  const { diary, influences, exposureSteps, exposureAttempts, interoceptiveTrials } = useStores();
  const [range, setRange] = useState(getTrailingRange(useToday(), DEFAULT_DAY_COUNT));
  const [includesNotes, setIncludesNotes] = useState(false);
  const summary = useTherapistSummary({ range, includesNotes });
  const { exportSummary, isExporting, hasFailed } = useSummaryExport();

  return (
    <StoreGate
      title={t('title')}
      stores={[diary, influences, exposureSteps, exposureAttempts, interoceptiveTrials]}
    >
      <Screen>
        <NavigationBar title={t('title')} />
        <ScrollBody>
          <Banner
            gradient={GRADIENTS.ocean}
            titleVariant="heading"
            title={t('bannerTitle')}
            overline={t('bannerOverline')}
            minHeight={128}
            paddingBottom="xxl"
          />
          <DateRangeField value={range} onChange={setRange} />
          <ListCard>
            <SwitchRow
              title={t('includeNotes')}
              subtitle={t('includeNotesHint')}
              isOn={includesNotes}
              onChange={setIncludesNotes}
            />
          </ListCard>
          <KeyFigureCard summary={summary} />
          <Text variant="caption" textAlign="center">
            {t('privacy')}
          </Text>
        </ScrollBody>
        <ActionBar>
          {hasFailed && <FieldError message={t('failed')} />}
          <Button
            icon={FileText}
            label={t('create')}
            isBusy={isExporting}
            onPress={() => exportSummary(summary)}
          />
        </ActionBar>
      </Screen>
    </StoreGate>
  );
}
