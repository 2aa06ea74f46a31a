import CircleCheck from 'lucide-react-native/icons/circle-check';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

import { FeedbackSheet } from './FeedbackSheet';

const ANSWER_STYLE = { variant: 'secondary', size: 'small', flexGrow: 1 } as const;

export function FeedbackCard({ chapterId }: { chapterId: string }): ReactNode {
  const { t } = useTranslation('knowledge', { keyPrefix: 'feedback' });
  const [answer, setAnswer] = useState<'yes' | 'no' | null>(null);
  const [isSent, setIsSent] = useState(false);

  function showConfirmation(): void {
    setIsSent(true);
    AccessibilityInfo.announceForAccessibility(t('sentBody'));
  }

  if (isSent)
    return <Notice tone="positive" icon={CircleCheck} title={t('sentTitle')} message={t('sentBody')} />;
  return (
    <Card gap="m">
      <Text role="heading" variant="cardTitle">
        {t('question')}
      </Text>
      <Row flexWrap="wrap" gap="s">
        <Button {...ANSWER_STYLE} icon={ThumbsUp} label={t('yes')} onPress={() => setAnswer('yes')} />
        <Button {...ANSWER_STYLE} icon={ThumbsDown} label={t('no')} onPress={() => setAnswer('no')} />
      </Row>
      {answer && (
        <FeedbackSheet
          chapterId={chapterId}
          isHelpful={answer === 'yes'}
          onSent={showConfirmation}
          onClose={() => setAnswer(null)}
        />
      )}
    </Card>
  );
}
