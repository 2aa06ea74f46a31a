import type { ComponentProps, ReactNode } from 'react';

import { Card } from './Card';
import { FieldError } from './FieldError';
import { LevelSlider } from './LevelSlider';

/** A scale as a form field, with its error beneath it. */
export function RatingCard({
  error,
  ...sliderProps
}: ComponentProps<typeof LevelSlider> & { error?: string }): ReactNode {
  return (
    <Card gap="xs" paddingVertical="m" borderColor={error === undefined ? 'border' : 'danger'}>
      <LevelSlider {...sliderProps} />
      {error !== undefined && <FieldError message={error} />}
    </Card>
  );
}
