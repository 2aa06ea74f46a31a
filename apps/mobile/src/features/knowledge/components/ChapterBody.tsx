import { memo, type ReactNode } from 'react';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { Box } from '../../../components/Box';
import { NumberBadge } from '../../../components/NumberBadge';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { FONTS } from '../../../theme';

import { ChapterIllustration } from './ChapterIllustration';

const renderHeading: RenderFunction = ({ key }, children) => (
  <Box key={key} marginTop="m">
    {children}
  </Box>
);

const renderList: RenderFunction = ({ key }, children) => (
  <Box key={key} role="list" gap="m">
    {children}
  </Box>
);

const renderListItem: RenderFunction = ({ key, index }, children, [list]) => (
  <Row key={key} role="listitem" alignItems="flex-start">
    {list?.type === 'ordered_list' ? (
      <NumberBadge value={Number(list.attributes.start ?? 1) + index} />
    ) : (
      <Text
        aria-hidden
        variant="article"
        color="primaryText"
        fontFamily={FONTS.extraBold}
        fontSize={24}
        paddingLeft="s"
      >
        •
      </Text>
    )}
    <Box flex={1} gap="s">
      {children}
    </Box>
  </Row>
);

/** A text group is the inline content of a block, and takes its type style from that block. */
const renderTextGroup: RenderFunction = ({ key }, children, ancestors) => {
  const heading = ancestors.find(({ type }) => type.startsWith('heading'));
  if (heading) {
    return (
      <Text key={key} role="heading" variant={heading.type === 'heading2' ? 'heading' : 'cardTitle'}>
        {children}
      </Text>
    );
  }
  const isQuote = ancestors.some(({ type }) => type === 'blockquote');
  return (
    <Text key={key} variant="article" fontFamily={isQuote ? FONTS.semiBold : FONTS.regular}>
      {children}
    </Text>
  );
};

const RULES: RenderRules = {
  body: ({ key }, children) => (
    <Box key={key} gap="l">
      {children}
    </Box>
  ),
  paragraph: ({ key }, children) => <Box key={key}>{children}</Box>,
  heading2: renderHeading,
  heading3: renderHeading,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  textgroup: renderTextGroup,
  text: ({ content }) => content,
  softbreak: () => ' ',
  // The parser starts a new text group after a hard break.
  hardbreak: () => null,
  hr: ({ key }) => <Box key={key} height={1} backgroundColor="border" />,
  blockquote: ({ key }, children) => (
    <Row key={key} alignItems="stretch" padding="l" borderRadius="card" backgroundColor="controlTint">
      <Box width={4} borderRadius="full" backgroundColor="primaryText" />
      <Box flex={1} gap="s">
        {children}
      </Box>
    </Row>
  ),
  image: ({ key, attributes }) => (
    <ChapterIllustration key={key} mediaPath={String(attributes.src)} description={String(attributes.alt)} />
  ),
};

/** Each weight is its own font family. iOS cannot slant these fonts, so emphasis also gains weight. */
const INLINE_STYLES = {
  strong: { fontFamily: FONTS.bold },
  em: { fontFamily: FONTS.semiBold, fontStyle: 'italic' },
} as const;

/** Memoised because each parse generates new keys, which would remount the article. */
export const ChapterBody = memo(function ChapterBody({ markdown }: { markdown: string }): ReactNode {
  return (
    <Markdown rules={RULES} style={INLINE_STYLES} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
});
