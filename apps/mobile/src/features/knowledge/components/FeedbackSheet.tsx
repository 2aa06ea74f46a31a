import { MAX_FEEDBACK_LENGTH } from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { FieldError } from '../../../components/FieldError';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useLocale } from '../../../hooks/useSettings';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useSendFeedback } from '../hooks/useSendFeedback';

interface FeedbackSheetProps {
  chapterId: string;
  isHelpful: boolean;
  onSent: () => void;
  onClose: () => void;
}

export function FeedbackSheet({ chapterId, isHelpful, onSent, onClose }: FeedbackSheetProps): ReactNode {
  const { t } = useTranslation('knowledge', { keyPrefix: 'feedback' });
  const locale = useLocale();
  const [comment, setComment] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { sendFeedback, isSending, failure } = useSendFeedback(onSent);
  const hasComment = comment.trim() !== '';
  // The iOS back gesture still works while the sheet is open.
  const [discardSheet] = useUnsavedChangesGuard(hasComment);

  if (discardSheet) return discardSheet;
  if (isConfirmingDiscard) {
    return <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet title={t('sheetTitle')} onClose={hasComment ? () => setIsConfirmingDiscard(true) : onClose}>
      <TextField
        label={t(isHelpful ? 'helpfulComment' : 'unhelpfulComment')}
        multiline
        minHeight={96}
        maxHeight={160}
        maxLength={MAX_FEEDBACK_LENGTH}
        value={comment}
        onChangeText={setComment}
      />
      <Text variant="caption">{t('privacy')}</Text>
      {failure && <FieldError message={t(failure)} />}
      <Button
        label={t('send')}
        isBusy={isSending}
        onPress={() => sendFeedback({ chapterId, locale, helpful: isHelpful, comment: comment.trim() })}
      />
    </Sheet>
  );
}
