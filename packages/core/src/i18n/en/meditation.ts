export const meditation = {};
