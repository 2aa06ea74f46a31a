import { MAX_SEARCH_QUERY_LENGTH, searchChapters } from '@leeward/core';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/NavigationBar';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useContent } from '../../../content/useContent';
import { SearchResultCard } from '../components/SearchResultCard';

export function ChapterSearchScreen(): ReactNode {
  const { t } = useTranslation('knowledge', { keyPrefix: 'search' });
  const { chapters } = useContent();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(() => searchChapters(chapters, deferredQuery), [chapters, deferredQuery]);
  const status = deferredQuery.trim() === '' ? 'prompt' : 'empty';

  return (
    <Screen>
      <NavigationBar
        center={
          <TextField
            label={t('label')}
            isLabelHidden
            placeholder={t('placeholder')}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            value={query}
            onChangeText={setQuery}
          />
        }
      >
        {query !== '' && <IconButton icon={X} label={t('clear')} onPress={() => setQuery('')} />}
      </NavigationBar>
      <ScrollBody keyboardDismissMode="on-drag">
        {results.length > 0 ? (
          <Text variant="caption" aria-live="polite" marginTop="xs">
            {t('resultCount', { count: results.length })}
          </Text>
        ) : (
          <StatusView artworkSize={136} title={t(`${status}Title`)} message={t(`${status}Body`)}>
            <Row flexWrap="wrap" justifyContent="center" gap="s">
              {t('suggestions', { returnObjects: true }).map((suggestion) => (
                <Chip
                  key={suggestion}
                  role="button"
                  label={suggestion}
                  onPress={() => setQuery(suggestion)}
                />
              ))}
            </Row>
          </StatusView>
        )}
        {results.map((result) => (
          <SearchResultCard key={result.chapter.id} {...result} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
