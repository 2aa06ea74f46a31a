import type { Dictionary } from '../dictionary';

export const moderation: Dictionary['moderation'] = {};
