import type { Dictionary } from '../dictionary';

export const diary: Dictionary['diary'] = {};
