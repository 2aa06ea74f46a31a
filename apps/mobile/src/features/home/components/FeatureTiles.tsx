import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Headphones from 'lucide-react-native/icons/headphones';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { useTileStatuses } from '../hooks/useTileStatuses';

import { FeatureTile } from './FeatureTile';

const TILES = [
  { name: 'knowledge', titleKey: 'tabs.knowledge', icon: BookOpen, tone: 'primary' },
  { name: 'measures', titleKey: 'sections.measures', icon: HandHeart, tone: 'favourite' },
  { name: 'breathing', titleKey: 'sections.breathing', icon: Wind, tone: 'info' },
  { name: 'meditation', titleKey: 'sections.meditation', icon: Headphones, tone: 'primary' },
  { name: 'diary', titleKey: 'tabs.diary', icon: NotebookPen, tone: 'positive' },
  { name: 'community', titleKey: 'tabs.community', icon: Users, tone: 'negative' },
] as const;

const DESTINATIONS = {
  knowledge: { screen: 'Knowledge' },
  measures: { screen: 'Practice', params: { section: 'measures' } },
  breathing: { screen: 'Practice', params: { section: 'breathing' } },
  meditation: { screen: 'Practice', params: { section: 'meditation' } },
  diary: { screen: 'Diary', params: { section: 'today' } },
  community: { screen: 'Community' },
} as const;

export function FeatureTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statuses = useTileStatuses();

  return (
    <Row flexWrap="wrap" alignItems="stretch">
      {TILES.map(({ name, titleKey, icon, tone }) => (
        <FeatureTile
          key={name}
          icon={icon}
          tone={tone}
          title={t(titleKey)}
          status={statuses[name]}
          // React Navigation ignores a nested-params object that it has already consumed.
          onPress={() => navigation.navigate('Tabs', { ...DESTINATIONS[name] })}
        />
      ))}
    </Row>
  );
}
