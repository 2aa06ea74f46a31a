import { findLengthViolation, type PostDraft } from '@leeward/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Box } from '../../../components/Box';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useThemeTokens } from '../../../theme';
import { ActionError } from '../components/ActionError';
import { useLengthError } from '../hooks/useLengthError';

import { ComposerFeedback } from './ComposerFeedback';
import { MAX_DRAFT_LENGTH, type PostComposer, usePostComposer } from './usePostComposer';

const SEND_BUTTON_SIZE = 48;
const MAX_INPUT_HEIGHT = 124;

function SendButton({ composer, isDisabled }: { composer: PostComposer; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation('community');
  const { colors } = useThemeTokens();
  return (
    <Box width={SEND_BUTTON_SIZE} height={SEND_BUTTON_SIZE} justifyContent="center">
      {composer.isSending ? (
        <ActivityIndicator aria-label={t('composer.sending')} color={colors.primaryText} />
      ) : (
        <IconButton
          icon={ArrowUp}
          label={t('composer.send')}
          color="onPrimary"
          backgroundColor="primary"
          size={SEND_BUTTON_SIZE}
          isDisabled={isDisabled}
          onPress={composer.submitPost}
        />
      )}
    </Box>
  );
}

interface ComposerBarProps {
  kind: 'reply' | 'message';
  parentId: string | number;
  label: string;
  /** Replaces the input, unless it holds a draft that the author may want to copy. */
  closedMessage?: string;
  sendPost: (request: Pick<PostDraft, 'body' | 'idempotencyKey'>) => Promise<{ id: number }>;
  onSent: (postId: number) => void;
}

/** The input at the bottom of a thread or a room. */
export function ComposerBar({ label, closedMessage, sendPost, ...options }: ComposerBarProps): ReactNode {
  const composer = usePostComposer({
    ...options,
    sendPost: ({ body, idempotencyKey }) => sendPost({ body, idempotencyKey }),
  });
  const { body } = composer.content;
  const lengthError = useLengthError(options.kind, body, false);

  if (closedMessage !== undefined && body === '') {
    return (
      <Text variant="caption" textAlign="center" padding="l">
        {closedMessage}
      </Text>
    );
  }

  return (
    <Box gap="s" paddingHorizontal="l" paddingVertical="s" borderTopWidth={1} borderColor="border">
      <ComposerFeedback composer={composer} />
      <ActionError message={lengthError} />
      <Row alignItems="flex-end" gap="s">
        <Box flex={1}>
          <TextField
            label={label}
            isLabelHidden
            placeholder={label}
            value={body}
            onChangeText={(text) => composer.editContent({ body: text })}
            multiline
            maxLength={MAX_DRAFT_LENGTH}
            maxHeight={MAX_INPUT_HEIGHT}
          />
        </Box>
        <SendButton composer={composer} isDisabled={findLengthViolation(options.kind, body) !== null} />
      </Row>
    </Box>
  );
}
