import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationBanner } from '../components/InvitationBanner';
import { TopicList } from '../components/TopicList';
import { useCategories } from '../queries/categories';

/** The forum as a visitor sees it. The chosen category opens after sign-in. */
export function CategoryList({ onSelect }: { onSelect: (categoryId: string) => void }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const query = useCategories();

  function openCategory(categoryId: string): void {
    onSelect(categoryId);
    navigation.navigate('SignIn');
  }

  return (
    <TopicList title={t('categories')} banner={<InvitationBanner />} query={query} onSelect={openCategory} />
  );
}
