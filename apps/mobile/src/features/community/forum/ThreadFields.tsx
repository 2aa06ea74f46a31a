import { type ReactNode, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';

import { Box } from '../../../components/Box';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { MAX_DRAFT_LENGTH, type PostComposer } from '../composer/usePostComposer';
import { useLengthError } from '../hooks/useLengthError';

import { CategoryChips } from './CategoryChips';
import { useOnKeyboardShow } from './useOnKeyboardShow';

/** Low enough to fit between the header and the keyboard, so that the caret stays visible. */
const BODY_HEIGHTS = { regular: 180, compact: 120 };

interface ThreadFieldsProps {
  composer: PostComposer;
  categoryId: string | undefined;
  wasSubmitted: boolean;
  scrollRef: RefObject<ScrollView | null>;
}

export function ThreadFields({
  composer,
  categoryId,
  wasSubmitted,
  scrollRef,
}: ThreadFieldsProps): ReactNode {
  const { t } = useTranslation('community');
  const isCompact = useIsCompact();
  const bodyRef = useRef<TextInput>(null);
  const { content, editContent, isSending } = composer;
  const titleError = useLengthError('title', content.title, wasSubmitted);
  const bodyError = useLengthError('thread', content.body, wasSubmitted);
  const bodyHeight = BODY_HEIGHTS[isCompact ? 'compact' : 'regular'];

  useOnKeyboardShow(() => {
    if (bodyRef.current?.isFocused()) scrollRef.current?.scrollToEnd();
  });

  return (
    <ScrollBody ref={scrollRef}>
      <Text variant="caption">{t('composer.privacyHint')}</Text>
      <Box gap="xs">
        <Text variant="bodyStrong">{t('composer.category')}</Text>
        <ChipGroup isScrollable={isCompact}>
          <CategoryChips selectedId={categoryId} onSelect={(id) => editContent({ categoryId: id })} />
        </ChipGroup>
        {wasSubmitted && categoryId === undefined && <FieldError message={t('composer.categoryRequired')} />}
      </Box>
      <TextField
        label={t('composer.title')}
        placeholder={t('composer.titlePlaceholder')}
        value={content.title}
        onChangeText={(title) => editContent({ title })}
        readOnly={isSending}
        maxLength={MAX_DRAFT_LENGTH}
        enterKeyHint="next"
        onSubmitEditing={() => bodyRef.current?.focus()}
        error={titleError}
      />
      <TextField
        ref={bodyRef}
        label={t('composer.body')}
        placeholder={t('composer.bodyPlaceholder')}
        value={content.body}
        onChangeText={(body) => editContent({ body })}
        readOnly={isSending}
        maxLength={MAX_DRAFT_LENGTH}
        multiline
        minHeight={bodyHeight}
        maxHeight={bodyHeight}
        error={bodyError}
      />
    </ScrollBody>
  );
}
