import type { Dictionary } from '../dictionary';

export const lock: Dictionary['lock'] = {};
