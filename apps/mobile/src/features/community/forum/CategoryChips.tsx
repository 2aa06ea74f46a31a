import { type ReactNode, useState } from 'react';

import { Chip } from '../../../components/Chip';
import { useCategories } from '../queries/categories';

interface CategoryChipsProps {
  selectedId: string | undefined;
  onSelect: (categoryId: string) => void;
}

/** One chip per category, for use in a `ChipGroup`. */
export function CategoryChips({ selectedId, onSelect }: CategoryChipsProps): ReactNode {
  const { data: categories = [] } = useCategories();
  // A category that was chosen earlier goes first, because the end of a scrolling group is off screen.
  const [initialId] = useState(selectedId);
  const sortedCategories = [...categories].sort(
    (first, second) => Number(second.id === initialId) - Number(first.id === initialId),
  );

  return sortedCategories.map(({ id, name }) => (
    <Chip key={id} role="radio" label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
  ));
}
