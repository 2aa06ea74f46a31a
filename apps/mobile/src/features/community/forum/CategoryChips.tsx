import type { ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { useCategories } from '../queries/categories';

interface CategoryChipsProps {
  selectedId: string | undefined;
  onSelect: (categoryId: string) => void;
}

/** One chip per category, for use in a `ChipGroup`. */
export function CategoryChips({ selectedId, onSelect }: CategoryChipsProps): ReactNode {
  return useCategories().data?.map(({ id, name }) => (
    <Chip key={id} role="radio" label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
  ));
}
