import type { Dictionary } from '../dictionary';

export const measures: Dictionary['measures'] = {};
