import type { components } from './generated/schema';

/** The request and reply types of backend/openapi.yaml, by component name. */
export type ApiSchemas = components['schemas'];
