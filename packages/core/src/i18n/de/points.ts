import type { Dictionary } from '../dictionary';

export const points: Dictionary['points'] = {};
