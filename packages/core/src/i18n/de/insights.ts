import type { Dictionary } from '../dictionary';

export const insights: Dictionary['insights'] = {};
