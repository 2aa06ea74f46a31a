export const diaryExport = {};
