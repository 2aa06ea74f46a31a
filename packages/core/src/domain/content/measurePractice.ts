import { getTimelineDurationS } from '../timeline';

import type { Measure } from './contentBundle';

/** Leaves room to skip steps that do not fit the moment, but not to skip through all of them. */
const MIN_PRACTISED_FRACTION = 0.5;

/** `practisedS` excludes the time that was skipped. */
export function isMeasurePractised({ steps }: Pick<Measure, 'steps'>, practisedS: number): boolean {
  return practisedS >= getTimelineDurationS(steps) * MIN_PRACTISED_FRACTION;
}
