import { type Backup, countBackupContents, formatDate, formatNumber } from '@leeward/core';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/useSettings';

import { WarningNotice } from './WarningNotice';

function ContentRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Row accessible>
      <Text flex={1}>{label}</Text>
      {children}
    </Row>
  );
}

interface RestorePreviewSheetProps {
  backup: Backup;
  onConfirm: (backup: Backup) => void;
  onClose: () => void;
}

export function RestorePreviewSheet({ backup, onConfirm, onClose }: RestorePreviewSheetProps): ReactNode {
  const { t } = useTranslation('backup');
  const locale = useLocale();

  return (
    <Sheet title={t('preview.title')} onClose={onClose}>
      {!backup.isComplete && <WarningNotice message={t('preview.incomplete')} />}
      <Card gap="s">
        <Text variant="overline">
          {t('preview.createdAt', { date: formatDate(new Date(backup.createdAt), 'dateAndTime', locale) })}
        </Text>
        {countBackupContents(backup.data).map(({ kind, count }) => (
          <ContentRow key={kind} label={t(`contents.${kind}`)}>
            <Text variant="label">{formatNumber(count, locale)}</Text>
          </ContentRow>
        ))}
        <ContentRow label={t('preview.preferences')}>
          <Icon icon={Check} color="positive" size={18} />
        </ContentRow>
      </Card>
      <Text variant="caption">{t('preview.mergeHint')}</Text>
      <Button label={t('preview.confirm')} onPress={() => onConfirm(backup)} />
    </Sheet>
  );
}
