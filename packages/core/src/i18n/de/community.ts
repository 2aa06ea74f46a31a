import type { Dictionary } from '../dictionary';

export const community: Dictionary['community'] = {};
