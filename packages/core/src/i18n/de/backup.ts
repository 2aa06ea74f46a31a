import type { Dictionary } from '../dictionary';

export const backup: Dictionary['backup'] = {};
