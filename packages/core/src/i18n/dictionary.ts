import type { en } from './en';

/** English defines the keys; the type checker holds every other language to them. */
export type Dictionary = typeof en;
