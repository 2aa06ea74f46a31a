export const influences = {};
