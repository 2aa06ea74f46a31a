import type { Dictionary } from '../dictionary';

export const account: Dictionary['account'] = {};
