import { z } from 'zod/v3';

/** The generated value lists are typed as arrays, and `z.enum` requires a non-empty tuple. */
export function createEnumSchema<Value extends string>(
  values: readonly Value[],
): z.ZodEnum<[Value, ...Value[]]> {
  return z.enum(values as [Value, ...Value[]]);
}
