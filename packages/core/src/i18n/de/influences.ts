import type { Dictionary } from '../dictionary';

export const influences: Dictionary['influences'] = {};
