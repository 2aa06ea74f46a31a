import type { ApiSchemas } from '../api/schemas';

import type { PointKind } from './points';

export type ActivityKind = ApiSchemas['ActivityKind'];

/** Something the user can do. A chapter or a daily task names one; finishing it earns points. */
export interface Activity {
  kind: ActivityKind;
  refId: string;
}

export const POINT_KIND_BY_ACTIVITY: Record<ActivityKind, PointKind> = {
  read: 'read',
  practise: 'practise',
  breathe: 'breathe',
  meditate: 'meditate',
  talkdown: 'talkdown',
  diary: 'diary',
  review: 'diary',
  hierarchy: 'diary',
  exposure: 'practise',
  interoceptive: 'practise',
};
