import type { Dictionary } from '../dictionary';

export const knowledge: Dictionary['knowledge'] = {};
