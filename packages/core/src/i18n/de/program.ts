import type { Dictionary } from '../dictionary';

export const program: Dictionary['program'] = {};
