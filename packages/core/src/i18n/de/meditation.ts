import type { Dictionary } from '../dictionary';

export const meditation: Dictionary['meditation'] = {};
