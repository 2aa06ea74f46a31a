export const API_MODES = ['normal', 'slow', 'offline', 'refusing'] as const;

export type ApiMode = (typeof API_MODES)[number];

export function findApiMode(name: unknown): ApiMode | undefined {
  return API_MODES.find((mode) => mode === name);
}
