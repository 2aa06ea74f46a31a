import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';

export function WarningSigns(): ReactNode {
  const { t } = useTranslation('emergency');
  return (
    <>
      <SectionHeading title={t('warningSignsTitle')} />
      <Card gap="m">
        {Object.values(t('warningSigns', { returnObjects: true })).map((sign) => (
          <Row key={sign} alignItems="flex-start">
            <Text aria-hidden color="negative">
              •
            </Text>
            <Text flex={1}>{sign}</Text>
          </Row>
        ))}
        <Text variant="bodyStrong">{t('firstEpisode')}</Text>
      </Card>
    </>
  );
}
