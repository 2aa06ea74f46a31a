import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { PressableBox } from './PressableBox';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onSelect(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {options.map((option) => (
          <PressableBox
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
          >
            <ListRow
              title={option.label}
              trailing={option.value === value && <Icon icon={Check} color="primaryText" />}
            />
          </PressableBox>
        ))}
      </ListCard>
    </Sheet>
  );
}
