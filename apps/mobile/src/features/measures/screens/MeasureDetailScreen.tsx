import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MissingContent } from '../../../components/MissingContent';
import { NavigationBar } from '../../../components/NavigationBar';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useContent } from '../../../content/useContent';
import { getDecorativeTone } from '../../../theme';
import { FavouriteButton } from '../components/FavouriteButton';
import { MeasureHeader } from '../components/MeasureHeader';
import { MeasureSteps } from '../components/MeasureSteps';

type Props = StaticScreenProps<{ measureId: string }>;

export function MeasureDetailScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation('measures');
  const navigation = useNavigation();
  const { measures } = useContent();
  const measure = measures.find(({ id }) => id === params.measureId);
  if (!measure) return <MissingContent title={t('missingTitle')} message={t('missingBody')} />;

  return (
    <Screen>
      <NavigationBar>
        <FavouriteButton measure={measure} />
      </NavigationBar>
      <ScrollBody>
        <MeasureHeader measure={measure} tone={getDecorativeTone(measures.indexOf(measure))} />
        {measure.caution !== '' && <Notice tone="negative" title={t('caution')} message={measure.caution} />}
        <SectionHeading title={t('steps')} />
        <MeasureSteps steps={measure.steps} />
        <SectionHeading title={t('advice')} />
        <Card>
          <Text>{measure.practiceAdvice}</Text>
        </Card>
      </ScrollBody>
      <ActionBar>
        <Button
          icon={Play}
          isIconFilled
          label={t('practise')}
          onPress={() => navigation.navigate('MeasurePractice', { measureId: measure.id })}
        />
      </ActionBar>
    </Screen>
  );
}
