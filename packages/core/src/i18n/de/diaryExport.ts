import type { Dictionary } from '../dictionary';

export const diaryExport: Dictionary['diaryExport'] = {};
